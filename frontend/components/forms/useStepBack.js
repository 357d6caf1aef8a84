import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `canStepBack`, Android's Back calls `showPreviousStep`, and the iOS swipe cannot leave the wizard. */
export default function useStepBack(canStepBack, showPreviousStep) {
  const navigation = useNavigation();

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !canStepBack });
  }, [navigation, canStepBack]);

  useFocusEffect(
    useCallback(() => {
      if (!canStepBack || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        showPreviousStep();
        return true;
      });
      return () => subscription.remove();
    }, [canStepBack, showPreviousStep]),
  );
}
