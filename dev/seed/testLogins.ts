export const TEST_LOGINS = [
    {id: 'dana', name: 'Dana Kim', phone: '(617) 555-0101', description: 'Guest and host, with bookings'},
    {id: 'marcus', name: 'Marcus Okafor', phone: '(617) 555-0102', description: 'Guest and meal prep subscriber'},
    {id: 'nora', name: 'Nora Whitfield', phone: '(617) 555-0103', description: 'New member, nothing booked'},
    {id: 'ines', name: 'Inês Medeiros', phone: '(401) 555-0104', description: 'Chef with 4 certifications'},
    {id: 'leo', name: 'Leo Castellano', phone: '(401) 555-0105', description: 'Chef with 1 certification'},
    {id: 'paula', name: 'Paula Reyes', phone: '(617) 555-0106', description: 'Applicant, waiting for approval'},
];
