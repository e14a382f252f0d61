import { runCommand } from '../../run-command';
import { loadBank } from '../load-bank';
import { createReport } from '../report';

runCommand(() => console.log(createReport(loadBank())));
