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

/** Goes back from a form opened at `shownDate`, moving the calendar in `tab` if the day changed. */
export function useReturnToDay(tab, shownDate) {
  const navigation = useNavigation();
  const today = useToday();
  return (date) =>
    date === shownDate
      ? navigation.goBack()
      : navigation.popTo('Tabs', { screen: tab, params: { date, chosenOn: today } });
}
