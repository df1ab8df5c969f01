import fc from 'fast-check';
import { followReceipts, headsOf } from './receipts';

// Here a cursor is just the server's counter.
const event = fc.tuple(
  fc.constantFrom('send', 'send', 'take', 'take', 'hear', 'hear', 'repeat', 'other'),
  fc.nat(2),
);

test('however pushes overlap, the device passes over only its own, and remembers the latest that it heard of', () => {
  const property = fc.property(fc.array(event, { maxLength: 60, size: 'max' }), (events) => {
    const movePast = followReceipts();
    const [sent, taken, own] = [[], [], new Set()];
    let [position, counter, latest] = [{ since: '0', seen: '0' }, 0, 0];

    for (const [name, which] of events) {
      if (name === 'other') counter++;
      if (name === 'send' && sent.length + taken.length < 3) sent.push(position);
      if ((name === 'take' || name === 'repeat') && sent.length > 0) {
        const [asked] = sent.splice(which % sent.length, 1);
        taken.push({ asked, before: String(counter), head: String(name === 'take' ? ++counter : counter) });
      }
      if (name !== 'hear' || taken.length === 0) continue;

      const [{ asked, ...receipt }] = taken.splice(which % taken.length, 1);
      position = movePast(position, asked, receipt);
      if (receipt.before !== receipt.head) own.add(Number(receipt.head));
      latest = Math.max(latest, Number(receipt.head));
      let held = 0;
      while (own.has(held + 1)) held++;
      expect(position.since).toBe(String(held));
      expect(headsOf(position)).toContain(String(latest));
      expect(headsOf(position).length).toBeLessThanOrEqual(3);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
