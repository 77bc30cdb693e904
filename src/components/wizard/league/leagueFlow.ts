import type { WizardFlow } from '../wizardFlow';

export const LEAGUE_FLOW: WizardFlow | undefined = undefined;
