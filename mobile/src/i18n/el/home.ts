import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  titleSuffix: 'σήμερα',
  recentAlerts: 'Πρόσφατες ειδοποιήσεις',
  settings: 'Ρυθμίσεις',
  word: 'Λέξη',
  openToday: 'Πρόγνωση και παλαιότερες λέξεις',
  stories: {
    title: 'Κύρια θέματα',
    action: 'Όλα τα νέα',
    loadFailed: 'Οι ειδήσεις δεν φορτώθηκαν',
    empty: 'Δεν υπάρχουν ακόμη ειδήσεις',
  },
  beach: {
    title: 'Η παραλία της ημέρας',
    earlierTitle: 'Πρόσφατη κορυφαία παραλία',
    action: 'Top 10',
  },
  explore: {
    title: 'Εξερευνήστε',
    beaches: 'Παραλίες',
    beachesSummary: 'Το Top 10 της ημέρας',
    cameras: 'Κάμερες',
    camerasSummary: 'Εικόνες του νησιού',
    liveCameras_one: '{{count}} ζωντανή τώρα',
    liveCameras_other: '{{count}} ζωντανές τώρα',
    vessels: 'Πλοία',
    vesselsSummary: 'Γιοτ και κρουαζιέρες',
    shipsInPort_one: '{{count}} πλοίο στο λιμάνι',
    shipsInPort_other: '{{count}} πλοία στο λιμάνι',
    today: 'Σήμερα',
    todaySummary: 'Γιορτές και λέξη',
  },
};
