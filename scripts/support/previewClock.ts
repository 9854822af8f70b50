/** A Thursday. In scripts and tests, the preview's clock starts here on every page load. */
export const START_TIME = '2027-01-07T13:05:00-05:00';

export const TIME_ZONE = 'America/New_York';
