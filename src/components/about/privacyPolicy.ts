/** The only copy of the policy. scripts/release/printPrivacyPolicy.ts prints it for hosting. */
export const PRIVACY_POLICY_SECTIONS = [
  {
    title: 'Sodiary collects nothing',
    text: 'There is no account, server, advertising, analytics or tracking. The app sends nothing to its developer or to anyone else.',
  },
  {
    title: 'What is on your phone',
    text: 'Your entries, foods, notes, targets, settings and the name on your report are kept in the app’s private storage, protected by your phone’s own lock and encryption. So is a temporary copy of the last report, spreadsheet and backup that you shared or opened. Errors are noted in the phone’s system log, without anything from your diary.',
  },
  {
    title: 'The camera',
    text: 'Sodiary asks for the camera when you first scan a barcode, and uses it only while the scanner is showing. No picture is saved or sent. Barcodes are read on your phone and looked up in a list that comes with the app. An iPhone reads them with Apple’s built-in reader. On Android, the app includes Google’s ML Kit to read them, and has no permission to use the internet. You can refuse the camera and type the digits instead.',
  },
  {
    title: 'When your diary leaves the phone',
    text: 'A report, spreadsheet or backup goes only where you share or save it. These files are not encrypted, so anyone who has one can read it. On some phones, a direct transfer to a new phone can carry your diary too. It is left out of iCloud and Google backups.',
  },
  {
    title: 'Links',
    text: 'Links in About open in a browser, where that website’s own policy applies.',
  },
  {
    title: 'Deleting your data',
    text: 'Your diary is kept until you delete it. Deleting the app erases all of it from the phone. Files that you shared or saved stay where they are until you delete them.',
  },
  {
    title: 'Questions',
    text: 'Write to the developer, whose contact details are on Sodiary’s store page.',
  },
];
