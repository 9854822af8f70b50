import { PRIVACY_POLICY_SECTIONS } from '../../src/components/about/privacyPolicy';

console.log('# Sodiary privacy policy');
for (const { title, text } of PRIVACY_POLICY_SECTIONS) console.log(`\n## ${title}\n\n${text}`);
