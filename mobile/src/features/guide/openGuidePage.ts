import { router } from 'expo-router';

import type { SoundRuleId } from '@/domain/pronunciation/soundChange';

export function openGuidePage(ruleId: SoundRuleId): void {
  router.navigate(`/guide/${ruleId}`);
}
