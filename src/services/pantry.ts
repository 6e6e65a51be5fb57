import {doc} from 'firebase/firestore';
import type {Ingredient} from '../entities/ingredient';
import {getNow, requireUserId, type Client} from './client';
import {commitWrites} from './commitWrites';

export async function saveIngredient(client: Client, fields: Omit<Ingredient, 'updatedAt'>): Promise<Ingredient> {
    const ingredient = {...fields, updatedAt: getNow(client)};
    const path = `pantries/${requireUserId(client)}/ingredients/${ingredient.id}`;
    await commitWrites(client, (batch, firestore) => batch.set(doc(firestore, path), ingredient));
    return ingredient;
}

export function discardScan(client: Client, scanId: string): Promise<void> {
    const path = `pantries/${requireUserId(client)}/scans/${scanId}`;
    return commitWrites(client, (batch, firestore) => batch.delete(doc(firestore, path)));
}
