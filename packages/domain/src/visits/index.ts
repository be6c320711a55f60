export * from './appendParagraph';
export * from './areaShortfall';
export * from './checklistItems';
export * from './draftProgress';
export * from './upcomingVisits';
export * from './visitFilter';
