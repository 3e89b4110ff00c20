import type * as english from '../en/account';

export const account: typeof english.account = {
  tagline: 'Όλο το νησί, από ένα γραφείο.',
  email: 'Email',
  password: 'Κωδικός',
  newPassword: 'Νέος κωδικός',
  passwordHint: 'Τουλάχιστον {{minLength}} χαρακτήρες. Αρκούν μερικές άσχετες μεταξύ τους λέξεις.',
  showPassword: 'Εμφάνιση κωδικού',
  hidePassword: 'Απόκρυψη κωδικού',
  signIn: 'Σύνδεση',
  signInMessage: 'Καλώς ήρθατε ξανά στη σύνταξη.',
  signOut: 'Αποσύνδεση',
  backToSignIn: 'Επιστροφή στη σύνδεση',
  sessionEnded: 'Η σύνδεσή σας έληξε',
  sessionEndedMessage: 'Συνδεθείτε ξανά για να συνεχίσετε. Ό,τι γράψατε είναι ακόμη εδώ.',
  forgotPassword: 'Ξεχάσατε τον κωδικό σας;',
  forgotPasswordMessage: 'Θα σας στείλουμε έναν σύνδεσμο για να ορίσετε νέο.',
  sendLink: 'Αποστολή συνδέσμου',
  linkSent: 'Αν το {{email}} έχει λογαριασμό, θα λάβει έναν σύνδεσμο που ισχύει για μία ώρα.',
  invitation: {
    title: 'Καλώς ήρθατε στη σύνταξη',
    message: 'Ορίστε έναν κωδικό για να ενεργοποιήσετε τον λογαριασμό σας.',
    submit: 'Αποδοχή πρόσκλησης',
    invalidLink:
      'Ο σύνδεσμος έληξε ή έχει ήδη χρησιμοποιηθεί. Ζητήστε νέα πρόσκληση από έναν διαχειριστή.',
  },
  reset: {
    title: 'Ορίστε νέο κωδικό',
    message: 'Θα αποσυνδεθείτε από κάθε άλλη συσκευή.',
    submit: 'Αποθήκευση και σύνδεση',
    invalidLink: 'Ο σύνδεσμος έληξε ή έχει ήδη χρησιμοποιηθεί. Ζητήστε νέο από τη σελίδα σύνδεσης.',
  },
};

export const staff: typeof english.staff = {
  title: 'Προσωπικό',
  description:
    'Οι συντάκτες δημοσιεύουν. Οι διαχειριστές ορίζουν επιπλέον το προσωπικό και τις πηγές.',
  member: 'Μέλος',
  you: 'Εσείς',
  role: 'Ρόλος',
  mailLanguage: 'Γλώσσα πρόσκλησης',
  lastSignIn: 'Τελευταία σύνδεση',
  statuses: { active: 'Ενεργό', invited: 'Προσκλήθηκε', deactivated: 'Ανενεργό' },
  invite: 'Πρόσκληση συναδέλφου',
  sendInvitation: 'Αποστολή πρόσκλησης',
  resendInvitation: 'Επανάληψη πρόσκλησης',
  invitationSent: 'Η πρόσκληση στάλθηκε στο {{email}}',
  changeRoleTo: { editor: 'Ορισμός ως συντάκτη', administrator: 'Ορισμός ως διαχειριστή' },
  deactivate: 'Απενεργοποίηση',
  reactivate: 'Επανενεργοποίηση',
  deleteMessage: 'Το μέλος αποσυνδέεται αμέσως. Όσα δημοσίευσε μένουν στην εφαρμογή.',
};
