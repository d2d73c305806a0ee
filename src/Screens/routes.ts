import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

export type RouteParams = {
  Editor: undefined;
  Storage: undefined;
  Replay: { recordId: string };
};

export type ScreenProps<Name extends keyof RouteParams> = StackScreenProps<RouteParams, Name>;

export function useAppNavigation(): StackNavigationProp<RouteParams> {
  return useNavigation<StackNavigationProp<RouteParams>>();
}
