import { applyAspiration } from './rules/applyAspiration';
import { applyClusterSimplification } from './rules/applyClusterSimplification';
import { applyCodaNeutralization } from './rules/applyCodaNeutralization';
import { applyHDeletion } from './rules/applyHDeletion';
import { applyLateralization } from './rules/applyLateralization';
import { applyMonophthongization } from './rules/applyMonophthongization';
import { applyNasalization } from './rules/applyNasalization';
import { applyNInsertion } from './rules/applyNInsertion';
import { applyPalatalization } from './rules/applyPalatalization';
import { applyResyllabification } from './rules/applyResyllabification';
import { applySaiSiot } from './rules/applySaiSiot';
import { applyTensification } from './rules/applyTensification';
import type { SoundRule, SoundRuleId } from './soundChange';

/** In order of priority: of two derivations, the one that starts with the earlier rule is given. */
export const SOUND_RULES: ReadonlyMap<SoundRuleId, SoundRule> = new Map<SoundRuleId, SoundRule>([
  ['saiSiot', applySaiSiot],
  ['palatalization', applyPalatalization],
  ['hDeletion', applyHDeletion],
  ['aspiration', applyAspiration],
  ['resyllabification', applyResyllabification],
  ['nInsertion', applyNInsertion],
  ['clusterSimplification', applyClusterSimplification],
  ['codaNeutralization', applyCodaNeutralization],
  ['lateralization', applyLateralization],
  ['nasalization', applyNasalization],
  ['tensification', applyTensification],
  ['monophthongization', applyMonophthongization],
]);
