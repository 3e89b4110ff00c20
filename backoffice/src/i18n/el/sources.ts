import type * as english from '../en/sources';

export const sources: typeof english.sources = {
  title: 'Πηγές',
  description:
    'Οι ροές που ενημερώνουν αυτόματα την εφαρμογή. Οι διαχειριστές λαμβάνουν email όταν κάποια αποτυγχάνει για 15 λεπτά.',
  create: 'Νέα πηγή',
  empty: 'Δεν υπάρχουν πηγές',
  emptyMessage:
    'Προσθέστε τον ιστότοπο, το ημερολόγιο ή το podcast σας και η εφαρμογή θα ενημερώνεται από εκεί.',
  working: 'Λειτουργεί',
  failing: 'Αποτυγχάνει',
  waiting: 'Σε αναμονή',
  failingSince: 'Από τις {{time}}. {{cause}}',
  lastSuccess: 'Τελευταία επιτυχία',
  lastError: 'Τελευταίο σφάλμα',
  poll: 'Έλεγχος τώρα',
  polling: 'Έλεγχος της πηγής…',
  polled:
    'Ο έλεγχος έγινε. Προσθήκες: {{createdCount, number}}, αλλαγές: {{updatedCount, number}}, αφαιρέσεις: {{removedCount, number}}',
  removeTitle: 'Να αφαιρεθεί η πηγή;',
  removeMessage:
    'Το {{url}} δεν θα ελέγχεται πια. Το περιεχόμενό του μένει στην εφαρμογή και γίνεται επεξεργάσιμο.',
  removed: 'Η πηγή αφαιρέθηκε',
  recordType: 'Περιεχόμενο',
  format: 'Μορφή',
  url: 'Διεύθυνση',
  keepUrlHint: 'Αφήστε το κενό για να μείνει η διεύθυνση και ο κωδικός που τυχόν περιέχει.',
  interval: 'Δευτερόλεπτα μεταξύ ελέγχων',
  intervalHint: 'Αφήστε το κενό για το συνηθισμένο διάστημα.',
  breakingTag: 'Ετικέτα έκτακτων ειδήσεων',
  breakingTagHint:
    'Νέο άρθρο με αυτή την ετικέτα στέλνει αυτόματα ειδοποίηση. Μπορεί να μείνει κενό.',
  categoryHint: 'Για εκδηλώσεις που δεν έχουν κατηγορία στο ημερολόγιο.',
  mount: 'Σημείο προσάρτησης (mount)',
  mountHint: 'Αφήστε το κενό για το πρώτο που έχει τίτλο.',
  recordCount_one: 'Η πηγή απάντησε με {{count, number}} εγγραφή.',
  recordCount_other: 'Η πηγή απάντησε με {{count, number}} εγγραφές.',
  skippedCount_one: '{{count, number}} εγγραφή παραλείφθηκε',
  skippedCount_other: '{{count, number}} εγγραφές παραλείφθηκαν',
  add: 'Προσθήκη πηγής',
  added: 'Η πηγή προστέθηκε',
  formats: {
    records: { name: 'Fanari JSON', urlHint: 'Έγγραφο JSON στη μορφή του API του Fanari.' },
    wordpress: { name: 'WordPress', urlHint: 'Η αρχική σελίδα του ιστοτόπου.' },
    rss: { name: 'RSS ή Atom', urlHint: 'Η διεύθυνση της ροής.' },
    'fdsn-text': {
      name: 'FDSN',
      urlHint: 'Η διεύθυνση της σεισμολογικής υπηρεσίας, που λήγει σε /fdsnws/event/1/query.',
    },
    icalendar: { name: 'iCalendar', urlHint: 'Η διεύθυνση .ics του ημερολογίου.' },
    podcast: { name: 'Ροή podcast', urlHint: 'Η διεύθυνση RSS του podcast.' },
    icecast: {
      name: 'Icecast',
      urlHint: 'Η διεύθυνση του διακομιστή ροής, που λήγει σε /status-json.xsl.',
    },
    sheet: { name: 'Υπολογιστικό φύλλο', urlHint: 'Η διεύθυνση ενός αρχείου CSV ή XLSX.' },
  },
};
