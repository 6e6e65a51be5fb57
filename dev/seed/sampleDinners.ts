import type {Allergen} from '../../src/entities/allergies';
import type {CoverCloth, CoverDish} from '../../src/entities/cover';
import type {DiningStyle} from '../../src/entities/menu';
import type {CHEFS} from './people';

export type SampleDish = [courseName: string, name: string, notes: string, ...allergens: Allergen[]];

export interface SampleDinner {
    /** The id of the event. Its library menu is `<id>-menu`. */
    id: string;
    chefId: keyof typeof CHEFS;
    title: string;
    description: string;
    /** Days from today, at 7:00 PM; `71h` starts 71 hours from now. */
    startsIn: number | '71h';
    dollars: number;
    seats: [sold: number, capacity: number];
    styles: DiningStyle[];
    cover: [CoverDish, CoverCloth, photoName?: string];
    dishes: SampleDish[];
}

// prettier-ignore
export const SAMPLE_DINNERS: SampleDinner[] = [
    {id: 'bistro', chefId: 'theo', title: 'A Winter Bistro Night', startsIn: '71h', dollars: 95, seats: [7, 10], styles: ['plated'], cover: ['steak', 'wine', 'creamy-skillet'],
        description: 'The dishes a Lyon bistro serves when it snows, eaten by the fire in a house older than the republic.',
        dishes: [['To start', 'Onion soup gratinée', 'Six-hour broth, Comté', 'milk', 'wheat'], ['Main', 'Steak au poivre', 'Cognac cream, frites', 'milk'], ['To finish', 'Chocolate pot de crème', 'Sea salt', 'milk', 'eggs']]},
    {id: 'littlenecks', chefId: 'ines', title: 'Littlenecks & Vinho Verde', startsIn: 5, dollars: 85, seats: [10, 12], styles: ['familyStyleBuffet'], cover: ['mussels', 'navy', 'steamed-clams'],
        description: 'Narragansett Bay clams by the potful, bread for the broth, and one long table in Fox Point. Bring a bottle if you like.',
        dishes: [['To start', 'Blistered padrón peppers', 'Flaky salt, warm cornbread'], ['Second', 'Littlenecks à Bulhão Pato', 'Garlic, cilantro, white wine', 'mollusks'], ['Main', 'Grilled sardines', 'Charred lemon, crushed potatoes', 'fish'], ['To finish', 'Lemon and almond cake', 'Olive oil, soft cream', 'treeNuts']]},
    {id: 'dumplings', chefId: 'mei', title: 'Dumplings Until You Surrender', startsIn: 6, dollars: 60, seats: [14, 14], styles: ['familyStyleBuffet'], cover: ['dumplings', 'terracotta'],
        description: 'Steamers keep arriving until the table says stop. Come early and learn the pleat.',
        dishes: [['Cold', 'Smashed cucumbers', 'Black vinegar, garlic', 'soy', 'sesame'], ['Steamers', 'Pork and chive dumplings', 'Ginger, Shaoxing wine', 'wheat', 'soy'], ['Steamers', 'Shrimp wontons in chili oil', 'Sichuan pepper', 'shellfish', 'wheat'], ['To finish', 'Black sesame tangyuan', 'Ginger syrup', 'sesame']]},
    {id: 'chettinad', chefId: 'priya', title: 'A Chettinad Table', startsIn: 8, dollars: 70, seats: [6, 12], styles: ['familyStyleBuffet'], cover: ['curry', 'plum', 'chickpea-curry'],
        description: 'A vegetarian feast from Tamil Nadu, served on banana leaf. Hands are encouraged; forks are available.',
        dishes: [['To start', 'Pepper rasam', 'Tamarind, curry leaf'], ['Main', 'Chickpea and potato kuzhambu', 'Coconut, fennel, lemon rice'], ['Main', 'Green bean poriyal', 'Mustard seed, fresh coconut'], ['To finish', 'Cardamom payasam', 'Cashews, golden raisins', 'milk', 'treeNuts']]},
    {id: 'pasta', chefId: 'hannah', title: 'Pasta by Hand', startsIn: 10, dollars: 78, seats: [5, 10], styles: ['plated'], cover: ['pasta', 'forest', 'sourdough'],
        description: 'Everything is rolled that afternoon on a farmhouse table, then eaten at the same one.',
        dishes: [['To start', 'Sourdough and whipped ricotta', 'Hot honey', 'wheat', 'milk'], ['Primo', 'Squash cappellacci', 'Brown butter, sage', 'wheat', 'eggs', 'milk'], ['Main', 'Tagliatelle al ragù', 'Valley beef, Parmigiano', 'wheat', 'eggs', 'milk'], ['To finish', 'Maple panna cotta', 'Poached pear', 'milk']]},
    {id: 'tacos', chefId: 'rafael', title: 'Masa & Mole', startsIn: 12, dollars: 65, seats: [9, 16], styles: ['familyStyleBuffet', 'cocktail'], cover: ['tacos', 'mustard'],
        description: 'Tortillas come off the comal one at a time. Stand near the stove and you’ll eat first.',
        dishes: [['To start', 'Memelas', 'Black beans, queso fresco', 'milk'], ['Tacos', 'Carnitas', 'Pickled onion, salsa verde'], ['Main', 'Chicken in mole negro', 'Thirty ingredients, three days', 'peanuts', 'sesame'], ['To finish', 'Churros', 'Oaxacan chocolate', 'wheat', 'milk']]},
    {id: 'oysters', chefId: 'ines', title: 'Salt Pond Oysters, Five Ways', startsIn: 14, dollars: 110, seats: [4, 8], styles: ['tasting'], cover: ['oysters', 'navy', 'prawns'],
        description: 'A tour of the South County ponds, from raw to roasted, with the farmer at the table.',
        dishes: [['Raw', 'Ninigret and Matunuck', 'Green apple mignonette', 'mollusks'], ['Warm', 'Roasted with chouriço butter', 'Cornbread crumbs', 'mollusks', 'milk'], ['Bowl', 'Oyster and fennel stew', 'Cream, sherry', 'mollusks', 'milk'], ['To finish', 'Pastéis de nata', 'Cinnamon', 'eggs', 'milk', 'wheat']]},
    {id: 'roast', chefId: 'theo', title: 'Sunday Roast Chicken', startsIn: 16, dollars: 72, seats: [3, 12], styles: ['familyStyleBuffet'], cover: ['roast', 'terracotta', 'dinner-table-set'],
        description: 'Three birds, potatoes cooked underneath them, and nowhere to be afterward.',
        dishes: [['To start', 'Leeks vinaigrette', 'Soft egg, hazelnuts', 'eggs', 'treeNuts'], ['Main', 'Poulet rôti', 'Dripping potatoes, thyme jus'], ['To finish', 'Tarte Tatin', 'Crème fraîche', 'wheat', 'milk']]},
    {id: 'noodles', chefId: 'mei', title: 'Midwinter Noodle Bar', startsIn: 18, dollars: 55, seats: [2, 8], styles: ['plated'], cover: ['ramen', 'forest'],
        description: 'Eight stools at the kitchen counter and noodles pulled to order.',
        dishes: [['To start', 'Wood ear salad', 'Chili, cilantro', 'soy'], ['Bowl', 'Hand-pulled noodles in pork broth', 'Tea egg, bok choy', 'wheat', 'eggs', 'soy'], ['To finish', 'Mango pudding', 'Coconut cream']]},
    {id: 'paella', chefId: 'rafael', title: 'One Very Large Paella', startsIn: 20, dollars: 80, seats: [8, 20], styles: ['familyStyleBuffet'], cover: ['paella', 'wine', 'padron-peppers'],
        description: 'A three-foot pan over apple wood. The crust at the bottom goes to whoever asks nicely.',
        dishes: [['Tapas', 'Pan con tomate', 'Olive oil, anchovy', 'wheat', 'fish'], ['Main', 'Paella de mariscos', 'Shrimp, mussels, saffron', 'shellfish', 'mollusks'], ['To finish', 'Burnt Basque cheesecake', 'Sherry prunes', 'milk', 'eggs']]},
    {id: 'greenhouse', chefId: 'hannah', title: 'Supper in the Greenhouse', startsIn: 23, dollars: 90, seats: [4, 14], styles: ['tasting'], cover: ['salad', 'plum', 'crudites-board'],
        description: 'Five vegetable courses among the winter greens they were cut from. Dress warmly.',
        dishes: [['First', 'Crudités', 'Green goddess', 'eggs'], ['Second', 'Chicories and citrus', 'Feta, radish', 'milk'], ['Main', 'Ember-roasted celery root', 'Mushroom jus'], ['To finish', 'Parsnip cake', 'Brown butter icing', 'wheat', 'milk', 'eggs']]},
    {id: 'patisserie', chefId: 'theo', title: 'Dessert First', startsIn: 26, dollars: 58, seats: [5, 16], styles: ['cocktail', 'tasting'], cover: ['tart', 'mustard', 'chocolate-cake-plates'],
        description: 'An evening of pastry with one savory intermission.',
        dishes: [['First', 'Berry tart', 'Vanilla cream', 'wheat', 'milk', 'eggs'], ['Intermission', 'Gougères', 'Gruyère', 'wheat', 'milk', 'eggs'], ['Last', 'Chocolate fondant', 'Praline', 'treeNuts', 'eggs']]},
    {id: 'kerala', chefId: 'priya', title: 'The Kerala Coast', startsIn: 30, dollars: 82, seats: [1, 10], styles: ['plated'], cover: ['curry', 'navy', 'shakshuka'],
        description: 'Coconut, tamarind and New England fish, with appams made as you eat them.',
        dishes: [['To start', 'Egg roast', 'Slow onions, curry leaf', 'eggs'], ['Main', 'Haddock moilee', 'Coconut milk, appam', 'fish'], ['To finish', 'Caramelized plantain', 'Jaggery, cardamom']]},
    {id: 'sourdough-pizza', chefId: 'hannah', title: 'Pizza in the Barn', startsIn: 34, dollars: 48, seats: [0, 24], styles: ['cocktail'], cover: ['pizza', 'forest'],
        description: 'Sourdough pies from the wood oven, passed around until the dough runs out.',
        dishes: [['Pies', 'Margherita', 'August’s tomatoes, basil', 'wheat', 'milk'], ['Pies', 'Potato and rosemary', 'Taleggio', 'wheat', 'milk'], ['To finish', 'Affogato', 'Local roast', 'milk']]},
    {id: 'azores', chefId: 'ines', title: 'An Azorean Feast for the Holy Ghost Society', startsIn: 40, dollars: 75, seats: [2, 18], styles: ['familyStyleBuffet'], cover: ['roast', 'wine', 'galician-octopus'],
        description: 'The festa dinner of my childhood, a few months early and a little less crowded.',
        dishes: [['To start', 'Octopus stewed in red wine', 'Potatoes, pimenta moída', 'mollusks'], ['Main', 'Alcatra', 'Clay-pot beef, allspice, sweet bread', 'wheat', 'eggs'], ['To finish', 'Arroz doce', 'Lemon, cinnamon', 'milk', 'eggs']]},
    {id: 'harvest', chefId: 'ines', title: 'Caldo Verde by the Fire', startsIn: -9, dollars: 68, seats: [9, 10], styles: ['familyStyleBuffet'], cover: ['salad', 'terracotta', 'sardines-lemon'],
        description: 'Soup, salt cod and the last of the new wine.',
        dishes: [['To start', 'Caldo verde', 'Kale, chouriço'], ['Main', 'Bacalhau à Brás', 'Olives, parsley', 'fish', 'eggs'], ['To finish', 'Baked apples', 'Port, cinnamon']]},
];
