export * from './conversations';
export * from './items';
export * from './requests';
export * from './views';
export * from './visibility';
