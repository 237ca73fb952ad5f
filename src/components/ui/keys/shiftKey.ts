/** Only a browser has Shift-click: see the .web twin. */
export const isShiftClick = () => false;
