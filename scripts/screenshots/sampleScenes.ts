import { ACTIVITY_SCENES } from './scenes/activity';
import { APP_SCENES } from './scenes/app';
import { DETAIL_SCENES } from './scenes/detail';
import { HOME_SCENES } from './scenes/home';
import { LOOKUP_SCENES } from './scenes/lookup';
import { PROFILE_SCENES } from './scenes/profile';
import { SEARCH_SCENES } from './scenes/search';
import { SPEECH_SCENES } from './scenes/speech';
import { SUMMARY_SCENES } from './scenes/summary';
import { UPGRADE_SCENES } from './scenes/upgrade';
import { VOTE_SCENES } from './scenes/vote';
import type { Scene } from './steps';

export const SCENES: Record<string, Scene> = {
  ...LOOKUP_SCENES,
  ...HOME_SCENES,
  ...APP_SCENES,
  ...ACTIVITY_SCENES,
  ...PROFILE_SCENES,
  ...VOTE_SCENES,
  ...SPEECH_SCENES,
  ...DETAIL_SCENES,
  ...SEARCH_SCENES,
  ...SUMMARY_SCENES,
  ...UPGRADE_SCENES,
};
