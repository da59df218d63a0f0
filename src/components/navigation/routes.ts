import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PaintFormValues } from '@/utils/paints/paintForm';
import type { RecipeDraft } from '@/utils/recipes/recipeDraft';

export type TroubleshootingStackParamList = {
  FaultList: undefined;
  FaultCard: { cardId: string };
};

export type TabParamList = {
  Calculator: undefined;
  Journal: undefined;
  Troubleshooting: NavigatorScreenParams<TroubleshootingStackParamList> | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** Edits the custom paint with `paintId`, or creates it. */
  PaintEditor: { paintId: string; initialValues: PaintFormValues };
  RecipeEditor: { draft: RecipeDraft; isRestored?: boolean };
  StackedCalculator: undefined;
  RecipeDetail: { recipeId: string };
  PhotoViewer: { recipeId: string; photoIndex: number };
  CalculatorGuide: undefined;
  RecipeGuide: { recipeId: string };
  Settings: undefined;
  Nozzles: undefined;
  Backup: undefined;
  Restore: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;
