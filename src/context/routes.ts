import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { LegalDocumentId } from '../domain/legal';
import type { ChoiceIndex, FieldId } from '../domain/question';
import type { Session } from '../domain/session';

export type TabRoutes = { Home: undefined; Analysis: undefined; Settings: undefined };

/** How a session asked a question, and what the user chose. Null is a blank. */
export interface Asked {
  order: readonly ChoiceIndex[];
  chosen: ChoiceIndex | null;
}

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Quiz: { sessionId: string };
  Summary: { session: Session };
  Reading: { questionId: string; asked?: Asked & { sessionId: string } };
  Plan: undefined;
  Field: { fieldId: FieldId };
  Library: undefined;
  Card: { cardId: string };
  Premium: undefined;
  Legal: { documentId: LegalDocumentId };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useStack(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation();
}
