import { explainProblemsWith } from '../src/input/problems';
import { translatorFor } from '../src/texts/translations';

explainProblemsWith(translatorFor('en'));
