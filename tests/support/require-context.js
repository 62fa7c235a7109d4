import register from 'babel-plugin-require-context-hook/register';

register();
