import type { today as english } from '../en/today';
import type { Translation } from '../translation';

export const today: Translation<typeof english> = {
  weather: {
    conditions: {
      clear: 'Λιακάδα',
      'partly-cloudy': 'Λίγα σύννεφα',
      cloudy: 'Συννεφιά',
      rain: 'Βροχή',
      thunderstorm: 'Καταιγίδες',
      snow: 'Χιόνι',
      fog: 'Ομίχλη',
      unknown: 'Καιρός',
    },
    clearNight: 'Ξαστεριά',
    wind: '{{force}} μποφόρ',
    asOf: 'Στις {{date}}',
    today: 'Σήμερα',
    forecastDay: '{{day}}: {{condition}}, από {{low}} έως {{high}}',
    loadFailed: 'Ο καιρός δεν φορτώθηκε',
    empty: 'Δεν υπάρχει δελτίο καιρού',
  },
  daily: {
    loadFailed: 'Οι γιορτές και η λέξη δεν φορτώθηκαν',
    empty: 'Δεν υπάρχουν γιορτές ή λέξη σήμερα',
  },
  nameDays: 'Γιορτάζουν',
  noNameDays: 'Δεν γιορτάζει κάποιο γνωστό όνομα αυτή τη μέρα.',
  wordOfTheDay: 'Η λέξη της ημέρας',
  shareWord: 'Κοινοποίηση λέξης',
  pastWords: 'Παλαιότερες λέξεις',
  archive: {
    action: 'Αρχείο',
    title: 'Αρχείο λέξεων',
    search: 'Λέξη ή σημασία',
    loadFailed: 'Οι λέξεις δεν φορτώθηκαν',
    empty: { title: 'Δεν υπάρχουν ακόμη λέξεις', message: 'Η λέξη κάθε ημέρας φυλάσσεται εδώ.' },
    noMatch: {
      title: 'Δεν βρέθηκε λέξη',
      message: 'Δοκιμάστε λιγότερα γράμματα ή αναζητήστε τη σημασία.',
    },
  },
};
