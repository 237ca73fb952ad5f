import { app } from './topics/app';
import { common } from './topics/common';
import { help } from './topics/help';
import { posing } from './topics/posing';
import { projects } from './topics/projects';
import { ranges } from './topics/ranges';
import { robot } from './topics/robot';
import { timeline } from './topics/timeline';

function stringsIn<Language extends keyof typeof common>(language: Language) {
  return {
    ...app[language],
    ...common[language],
    ...help[language],
    ...posing[language],
    ...projects[language],
    ...ranges[language],
    ...robot[language],
    ...timeline[language],
  };
}

export const en = stringsIn('en');
export const zhHant = stringsIn('zhHant');
export const zhHans = stringsIn('zhHans');
