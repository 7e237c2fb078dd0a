import { forecast } from '../src/domain/forecast';
import { answerJsonLines } from './json-lines';

await answerJsonLines(forecast);
