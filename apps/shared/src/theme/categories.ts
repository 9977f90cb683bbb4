import type { IconDefinition } from '@fortawesome/fontawesome-svg-core';
import { faBagShopping } from '@fortawesome/free-solid-svg-icons/faBagShopping';
import { faBasketShopping } from '@fortawesome/free-solid-svg-icons/faBasketShopping';
import { faBreadSlice } from '@fortawesome/free-solid-svg-icons/faBreadSlice';
import { faBus } from '@fortawesome/free-solid-svg-icons/faBus';
import { faDumbbell } from '@fortawesome/free-solid-svg-icons/faDumbbell';
import { faMugSaucer } from '@fortawesome/free-solid-svg-icons/faMugSaucer';
import { faPersonSwimming } from '@fortawesome/free-solid-svg-icons/faPersonSwimming';
import { faPills } from '@fortawesome/free-solid-svg-icons/faPills';
import { faScissors } from '@fortawesome/free-solid-svg-icons/faScissors';
import { faScrewdriverWrench } from '@fortawesome/free-solid-svg-icons/faScrewdriverWrench';
import { faStethoscope } from '@fortawesome/free-solid-svg-icons/faStethoscope';
import { faTrainSubway } from '@fortawesome/free-solid-svg-icons/faTrainSubway';
import { faUtensils } from '@fortawesome/free-solid-svg-icons/faUtensils';
import type { CategoryId, TransitKind } from '../api';

interface Appearance {
  icon: IconDefinition;
  color: string;
}

export const categoryAppearances: Record<CategoryId, Appearance> = {
  restaurant: { icon: faUtensils, color: '#E8590C' },
  cafe: { icon: faMugSaucer, color: '#A5682F' },
  bakery: { icon: faBreadSlice, color: '#C47A00' },
  grocery: { icon: faBasketShopping, color: '#5C940D' },
  store: { icon: faBagShopping, color: '#1C7ED6' },
  gym: { icon: faDumbbell, color: '#6361E0' },
  pool: { icon: faPersonSwimming, color: '#0C8FA3' },
  salon: { icon: faScissors, color: '#D6336C' },
  repair: { icon: faScrewdriverWrench, color: '#6B7694' },
  clinic: { icon: faStethoscope, color: '#2B8A3E' },
  pharmacy: { icon: faPills, color: '#AE3EC9' },
};

/** Every category, in display order. */
export const categoryIds = Object.keys(categoryAppearances) as [CategoryId, ...CategoryId[]];

export const transitAppearances: Record<TransitKind, Appearance> = {
  metro: { icon: faTrainSubway, color: '#5856D6' },
  bus: { icon: faBus, color: '#2B8A3E' },
};
