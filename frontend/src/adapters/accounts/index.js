import { watchAppLinks } from './appLinks';

export default { watchAppLinks };
