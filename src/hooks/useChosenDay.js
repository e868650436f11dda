import { useNavigation, useRoute } from '@react-navigation/native';
import { useToday } from './useClock.js';

/** The day that a calendar shows: today, also after midnight, unless another was chosen today. */
export function useChosenDay() {
  const navigation = useNavigation();
  const { params } = useRoute();
  const today = useToday();
  return {
    today,
    date: params?.chosenOn === today ? params.date : today,
    onChoose: (date) => navigation.setParams({ date, chosenOn: today }),
  };
}

/** Goes back to the calendar in this tab, at the given day. */
export function useReturnToDay(tab) {
  const navigation = useNavigation();
  const today = useToday();
  return (date) => navigation.popTo('Tabs', { screen: tab, params: { date, chosenOn: today } });
}
