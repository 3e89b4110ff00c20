import type { radio as english } from '../en/radio';
import type { Translation } from '../translation';

export const radio: Translation<typeof english> = {
  segmentsLabel: 'Ζωντανό ραδιόφωνο ή podcast',
  segments: { live: 'Ζωντανά', podcasts: 'Podcast' },
  live: 'Ζωντανά',
  liveRadio: 'Ζωντανό ραδιόφωνο',
  hostedBy: 'Παρουσίαση: {{host}}',
  play: 'Αναπαραγωγή: {{title}}',
  pause: 'Παύση: {{title}}',
  status: {
    buffering: 'Σύνδεση…',
    reconnecting: 'Επανασύνδεση…',
    failed: 'Ο ήχος διακόπηκε',
    offline: 'Χωρίς σύνδεση',
  },
  failure: {
    radio: 'Χάθηκε η σύνδεση με τον σταθμό. Πατήστε αναπαραγωγή για να δοκιμάσετε ξανά.',
    episode: 'Το επεισόδιο σταμάτησε να φορτώνει. Πατήστε αναπαραγωγή για να δοκιμάσετε ξανά.',
  },
  offlineMessage: 'Συνδεθείτε στο διαδίκτυο για να ακούσετε.',
  station: {
    loadFailed: 'Ο σταθμός δεν φορτώθηκε',
    unavailable: 'Μη διαθέσιμο αυτή τη στιγμή',
    empty: {
      title: 'Δεν υπάρχει ακόμη ζωντανή μετάδοση',
      message: 'Μπορείτε να ακούσετε τα podcast μας.',
    },
  },
  schedule: {
    title: 'Πρόγραμμα',
    today: 'Σήμερα',
    wholeWeek: 'Όλη η εβδομάδα',
    earlier: 'Νωρίτερα σήμερα',
    dayLabel: 'Ημέρα',
    onAir: 'Στον αέρα',
    loadFailed: 'Το πρόγραμμα δεν φορτώθηκε',
    empty: {
      title: 'Δεν υπάρχει ακόμη πρόγραμμα',
      message: 'Οι εκπομπές θα εμφανιστούν εδώ μόλις ανακοινωθούν.',
    },
    emptyDay: { title: 'Καμία εκπομπή αυτή την ημέρα', message: 'Δείτε την υπόλοιπη εβδομάδα.' },
  },
  podcasts: {
    episodeCount_one: '{{count}} επεισόδιο',
    episodeCount_other: '{{count}} επεισόδια',
    loadFailed: 'Τα podcast δεν φορτώθηκαν',
    empty: {
      title: 'Δεν υπάρχουν ακόμη podcast',
      message: 'Οι εκπομπές του σταθμού θα εμφανιστούν εδώ.',
    },
  },
  episodes: {
    played: 'Το ακούσατε',
    timeLeft: '{{duration}} ακόμη',
    loadFailed: 'Τα επεισόδια δεν φορτώθηκαν',
    empty: {
      title: 'Δεν υπάρχουν ακόμη επεισόδια',
      message: 'Τα νέα επεισόδια θα εμφανιστούν εδώ.',
    },
  },
  player: {
    open: 'Άνοιγμα αναπαραγωγής: {{title}}',
    stop: 'Διακοπή ακρόασης',
    position: 'Θέση',
    positionValue: '{{position}} από {{duration}}',
    skipBack: 'Πίσω {{seconds}} δευτερόλεπτα',
    skipForward: 'Μπροστά {{seconds}} δευτερόλεπτα',
    speed: 'Ταχύτητα',
    speedValue: 'Ταχύτητα: {{rate}}',
    empty: {
      title: 'Δεν παίζει τίποτα',
      message: 'Συντονιστείτε στο ραδιόφωνο ή διαλέξτε ένα podcast.',
      action: 'Στο Ράδιο',
    },
  },
  sleepTimer: {
    title: 'Χρονοδιακόπτης',
    value: 'Χρονοδιακόπτης: {{setting}}',
    off: 'Ανενεργός',
    endOfEpisode: 'Στο τέλος του επεισοδίου',
    stopsIn: 'Σταματά σε {{duration}}',
    stopsAtEnd: 'Σταματά στο τέλος του επεισοδίου',
  },
};
