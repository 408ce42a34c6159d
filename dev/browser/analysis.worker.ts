import {expose} from 'comlink';
import {runAnalysisTask} from '@/engine/analysis/tasks';

expose(runAnalysisTask);
