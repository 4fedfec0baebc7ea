import { router } from 'expo-router';

export function openNewItem(categoryId: string | undefined): void {
  router.push({ pathname: '/menu/items/new', params: { categoryId } });
}

export function returnToMenu(): void {
  router.dismissTo('/menu');
}
