import type { WizardFlow } from '../wizardFlow';

export const SOCIAL_FLOW: WizardFlow | undefined = undefined;
