import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { IconName } from '@/theme/icons';

export type TabParams = Record<'Journal' | 'Plots' | 'Weather' | 'Insights' | 'More', undefined>;

/** Each feature adds its own screens to this interface, in its `feature.ts`. */
export interface ScreenParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignInAgain: undefined;
  Sync: undefined;
  Planner: undefined;
  Feed: undefined;
  /** With no id, a new entry: blank, on a plot or crop, a repeat of another, or from a task. */
  EntryForm:
    | {
        entryId?: string;
        repeatId?: string;
        taskId?: string;
        plotId?: string;
        cropId?: string;
        addedPlotId?: string;
        addedCropId?: string;
      }
    | undefined;
  PlotDetail: { plotId: string };
  /** `forEntry` hands the new record back to the entry form. */
  PlotEditor: { plotId?: string; forEntry?: boolean } | undefined;
  CropDetail: { cropId: string };
  CropForm: { plotId: string; cropId?: string; forEntry?: boolean };
  TaskForm: { taskId?: string; dueOn?: string };
}

export type StackParams = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type AppNavigation = StackNavigationProp<StackParams>;

export interface ScreenProps<Name extends keyof ScreenParams> {
  navigation: AppNavigation;
  route: RouteProp<StackParams, Name>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}

export interface Tile {
  screen: {
    [Name in keyof ScreenParams]: undefined extends ScreenParams[Name] ? Name : never;
  }[keyof ScreenParams];
  label: ParseKeys;
  icon: IconName;
  /** A bright colour for the icon on its dark disc. */
  color: string;
  moderatorsOnly?: boolean;
}

/** What one part of the app plugs into the navigators. */
export interface Feature {
  tabs?: Partial<Record<keyof TabParams, ComponentType>>;
  screens?: { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };
  tiles?: Tile[];
  /** Draws nothing; mounted for as long as the grower is signed in. */
  Watcher?: ComponentType;
}
