export const MISREAD_MESSAGE = 'That barcode was misread: its digits don’t add up. Try again';
export const PRODUCT_ERROR_MESSAGE =
  "Couldn't open the packaged foods. They need about 50 MB of free storage";
