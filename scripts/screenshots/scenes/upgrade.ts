import { pressControls, type Scene, scrollDown, setControlSheet } from '../steps';
import { grantOneOff } from './sharedSteps';

const openUpgrade = pressControls('Settings', /^The complete record/);
const buyFromUnresponsiveStore = [setControlSheet('Never answers'), pressControls('Buy once')];

export const UPGRADE_SCENES: Record<string, Scene> = {
  upgrade: { steps: [openUpgrade] },
  'upgrade-loading': { steps: [setControlSheet('Answers slowly'), openUpgrade] },
  'upgrade-unavailable': { steps: [setControlSheet('Fails'), openUpgrade] },
  'upgrade-pending': {
    steps: [setControlSheet('Stays pending'), openUpgrade, pressControls('Buy once')],
  },
  'upgrade-ask-to-buy': {
    steps: [setControlSheet('Ask to Buy'), openUpgrade, pressControls('Become a member')],
  },
  'upgrade-processing': { steps: [openUpgrade, ...buyFromUnresponsiveStore] },
  'upgrade-unconfirmed': {
    steps: [
      openUpgrade,
      ...buyFromUnresponsiveStore,
      setControlSheet('Succeeds', 'Relaunch'),
      openUpgrade,
    ],
  },
  'upgrade-cancelled': {
    steps: [setControlSheet('Cancels'), openUpgrade, pressControls('Buy once')],
  },
  'upgrade-failed': { steps: [openUpgrade, setControlSheet('Fails'), pressControls('Buy once')] },
  'upgrade-member': { steps: [setControlSheet('Annual'), openUpgrade] },
  'upgrade-owner': { steps: [grantOneOff, openUpgrade] },
  'upgrade-owner-and-member': {
    steps: [setControlSheet('Annual'), openUpgrade, pressControls('Buy once')],
  },
  'upgrade-refunded': { steps: [grantOneOff, openUpgrade, setControlSheet('Refund')] },
  settings: { steps: [pressControls('Settings')] },
  'settings-about': {
    steps: [pressControls('Settings', /^Clear saved postcode/), scrollDown(900)],
  },
  'privacy-policy': { steps: [pressControls('Settings', 'Privacy policy')] },
  'terms-of-use': { steps: [pressControls('Settings', 'Terms of use')] },
};
