export const offstage = (isOff: boolean): object => ({ 'aria-hidden': isOff, inert: isOff });
