import appConfig from '../tailwind.config';

export default { ...appConfig, content: [...appConfig.content, `${__dirname}/**/*.tsx`] };
