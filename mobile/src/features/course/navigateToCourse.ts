import { router } from 'expo-router';

export function navigateToCourse(): void {
  router.dismissTo('/course');
}
