export * from './drawSheetHtml';
export * from './gridHtml';
export * from './html';
export * from './orderOfPlayText';
export * from './textBlocks';
export * from './tournamentText';
