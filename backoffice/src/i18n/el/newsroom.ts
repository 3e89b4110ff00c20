import type * as english from '../en/newsroom';

export const dashboard: typeof english.dashboard = {
  title: 'Επισκόπηση',
  heading: 'Σήμερα στο νησί',
  sendBreaking: 'Αποστολή έκτακτου',
  attention: 'Χρειάζονται προσοχή',
  allClear: 'Όλα καλά',
  allClearMessage:
    'Το Top 10 δημοσιεύτηκε και οι πηγές, οι κάμερες και οι ειδοποιήσεις λειτουργούν.',
  noTopBeaches: 'Δεν υπάρχει ακόμη σημερινό Top 10',
  noTopBeachesMessage: 'Μέχρι να το δημοσιεύσετε, η εφαρμογή δείχνει την πιο πρόσφατη λίστα.',
  sourceFailing: 'Μια πηγή δεν λειτουργεί: {{type}}',
  cameraOffline: 'Κάμερα εκτός λειτουργίας: {{name}}',
  cameraFlagged: 'Ένας συντάκτης την έθεσε εκτός λειτουργίας.',
  cameraDown: 'Είναι απενεργοποιημένη ή η ροή της δεν αποκρίνεται.',
  pushUnconfigured: {
    ios: 'Τα iPhone δεν λαμβάνουν ειδοποιήσεις',
    android: 'Τα κινητά Android δεν λαμβάνουν ειδοποιήσεις',
  },
  pushUnconfiguredMessage:
    'Ζητήστε από τον υπεύθυνο του διακομιστή να προσθέσει τα διαπιστευτήρια ειδοποιήσεων.',
  subscribers: 'Συνδρομητές',
  recentAlerts: 'Πρόσφατες ειδοποιήσεις',
  noAlerts: 'Καμία πρόσφατη ειδοποίηση',
  noAlertsMessage: 'Κάθε ειδοποίηση εμφανίζεται εδώ, με τον αριθμό των κινητών στα οποία στάλθηκε.',
  sending: 'Αποστέλλεται',
  sentCount_one: '{{count, number}} στάλθηκε',
  sentCount_other: '{{count, number}} στάλθηκαν',
  failedCount_one: '{{count, number}} απέτυχε',
  failedCount_other: '{{count, number}} απέτυχαν',
};

export const topics: typeof english.topics = {
  breaking: 'Έκτακτες ειδήσεις',
  quakes: 'Σεισμοί',
  'events-all': 'Όλες οι εκδηλώσεις',
  'events-concert': 'Συναυλίες',
  'events-theatre': 'Θέατρο',
  'events-festival': 'Φεστιβάλ',
  'events-sport': 'Αθλητισμός',
  'events-other': 'Άλλες εκδηλώσεις',
  cruise: 'Αφίξεις κρουαζιερόπλοιων',
  topbeach: 'Κορυφαία παραλία',
};

export const breaking: typeof english.breaking = {
  title: 'Έκτακτες ειδήσεις',
  description:
    'Επιλέξτε άρθρο και ελέγξτε την ειδοποίηση πριν τη στείλετε. Θα μείνει πρώτο στις ειδήσεις για 12 ώρες.',
  mark: 'Σήμανση ως έκτακτο',
  review: 'Έλεγχος ειδοποίησης',
  marked: 'Σημάνθηκε ως έκτακτο',
  markWithoutAlert: 'Σήμανση χωρίς νέα ειδοποίηση',
  end: 'Λήξη έκτακτου',
  ended: 'Το άρθρο δεν είναι πια έκτακτο',
  dialogTitle: 'Ειδοποίηση έκτακτης είδησης',
  previewCaption: 'Στην οθόνη κλειδώματος',
  recipients_one: 'Θα σταλεί σε {{count, number}} κινητό και δεν μπορεί να ανακληθεί.',
  recipients_other: 'Θα σταλεί σε {{count, number}} κινητά και δεν μπορεί να ανακληθεί.',
  send: 'Αποστολή τώρα',
  sentAt: 'Στάλθηκε στις {{time}}. Κάθε άρθρο ειδοποιεί μόνο μία φορά.',
};

export const topBeaches: typeof english.topBeaches = {
  title: 'Top 10 παραλιών',
  description: 'Σύρετε μια γραμμή από τη λαβή της.',
  keyboardHint:
    'Με πληκτρολόγιο, πατήστε Space στη λαβή, μετακινήστε με τα βέλη και πατήστε ξανά Space.',
  today: 'Σήμερα, {{date}}',
  previousDay: 'Προηγούμενη ημέρα',
  nextDay: 'Επόμενη ημέρα',
  readOnly: 'Η λίστα αυτής της ημέρας προέρχεται από πηγή και δεν αλλάζει από εδώ.',
  startsFrom: 'Δεν έχει δημοσιευτεί. Ξεκινάτε από την προηγούμενη λίστα ({{date}}).',
  firstList: 'Αυτή είναι η πρώτη λίστα. Επιλέξτε παραλία για κάθε θέση.',
  publishedBy: 'Δημοσιεύτηκε στις {{time}} ({{author}}).',
  tooFewBeaches: 'Το Top 10 χρειάζεται δέκα παραλίες',
  missingBeaches_one: 'Προσθέστε πρώτα {{count, number}} ακόμη παραλία στον κατάλογο.',
  missingBeaches_other: 'Προσθέστε πρώτα {{count, number}} ακόμη παραλίες στον κατάλογο.',
  beachAt: 'Παραλία στη θέση {{rank}}',
  reasonAt: 'Αιτιολογία για τη θέση {{rank}}',
  reasonPlaceholder: 'Γιατί αξίζει σήμερα;',
  move: 'Μετακίνηση της θέσης {{rank}}',
  dragOver: 'Τώρα στη θέση {{rank}}',
  dragEnd: 'Τοποθετήθηκε στη θέση {{rank}}',
  dragCancel: 'Η μετακίνηση ακυρώθηκε',
  alert: {
    never: 'Δεν θα σταλεί ειδοποίηση.',
    'on-publish_one': 'Νέο Νο 1: με τη δημοσίευση ειδοποιείται {{count, number}} κινητό.',
    'on-publish_other': 'Νέο Νο 1: με τη δημοσίευση ειδοποιούνται {{count, number}} κινητά.',
    'on-list-date_one':
      'Νέο Νο 1: {{count, number}} κινητό ειδοποιείται στις 08:00 εκείνης της ημέρας.',
    'on-list-date_other':
      'Νέο Νο 1: {{count, number}} κινητά ειδοποιούνται στις 08:00 εκείνης της ημέρας.',
  },
  publish: 'Δημοσίευση λίστας',
  published: 'Το Top 10 δημοσιεύτηκε',
};
