import fs from 'node:fs/promises';
import {program} from 'commander';
import {createOcrTextRecognizer} from '../functions/src/adapters/ocrTextRecognizer';
import {readReceipt} from '../functions/src/receipts/readReceipt';

program
    .name('npm run scan-receipt --')
    .description('Prints one JSON line of items for each receipt photo, using the production scanner.')
    .argument('<image...>', 'paths of JPEG, PNG or WebP photos')
    .action(async (filePaths: string[]) => {
        const textRecognizer = createOcrTextRecognizer();
        for (const filePath of filePaths) {
            try {
                const receipt = await readReceipt(textRecognizer, await fs.readFile(filePath));
                console.log(
                    JSON.stringify({
                        filePath,
                        lineItems: receipt.lineItems.map(({name, totalCents}) => ({name, totalCents})),
                    }),
                );
            } catch (error) {
                console.error(`${filePath}: ${(error as Error).message}`);
                process.exitCode = 1;
            }
        }
    })
    .parse();
