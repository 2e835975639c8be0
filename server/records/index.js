import { attendanceRoute } from './attendance.js';
import { exportRoute } from './export.js';
import { gradebookRoute } from './gradebook.js';

export default { routes: [attendanceRoute, gradebookRoute, exportRoute] };
