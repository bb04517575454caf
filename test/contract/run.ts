// Usage: npm run test:contract -- <directory that holds recordings/ and openapi/>
import './members';
import './profile';
import './votes';
import './speeches';
import './questions';
import './bills';
import './lookup';
import './interests';
import './debates';
import './voteSubjects';
import './voteNotes';
import './topics';
import './search';
// Last, because it checks the requests that the other suites made.
import './requests';
