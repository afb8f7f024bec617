export * from './conversations';
export * from './counts';
export * from './items';
export * from './parents';
export * from './requests';
export * from './views';
export * from './visibility';
