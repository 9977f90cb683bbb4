export * from './categories';
export * from './palette';
export * from './ThemeContext';
export * from './tokens';
