export {buildWebApp as default} from '../../dev/web/webServer';
