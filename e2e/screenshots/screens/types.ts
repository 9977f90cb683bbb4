import type { Page } from '@playwright/test';
import type { DeviceSettings } from '../../../apps/mobile/dev/fakes/device';
import type { resources } from '../../../apps/mobile/src/locales';
import type { RootStackParamList, TabParamList } from '../../../apps/mobile/src/navigation/types';
import type { TestArea } from '../../support/server';
import type { Dataset } from '../datasets';

export type State = 'filled' | 'long' | 'empty' | 'loading' | 'error' | 'offline' | 'signedOut';

export interface Screen {
  /** The start of the file names. */
  name: string;
  route: keyof RootStackParamList | keyof TabParamList;
  /** Defaults to the ID of the dataset's place. */
  getParams?: (dataset: Dataset, area: TestArea) => object | Promise<object>;
  /** Defaults to member. */
  account?: 'member' | 'owner';
  /** Defaults to filled. */
  states?: State[];
  device?: Partial<DeviceSettings>;
  /** Runs after the route is open. labels are in the page's language. */
  performSteps?: (page: Page, labels: typeof resources.en) => Promise<unknown>;
}

export const listStates: State[] = ['filled', 'long', 'empty', 'loading', 'error', 'offline'];
export const allStates: State[] = [...listStates, 'signedOut'];
