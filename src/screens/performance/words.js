export const EMPTY_MENU_TEXT = 'Add controls to build your menu';
