const { getApps, initializeApp } = require('firebase-admin/app');
const { getFirestore } = require('firebase-admin/firestore');
const { onCall } = require('firebase-functions/https');
const { region } = require('../torchside.config.json');

/** The dispatch benchmark's baseline: one transaction and nothing else. Only the emulator has it. */
exports.bareCall = onCall({ region }, async ({ data }) => {
  const firestore = getFirestore(getApps()[0] ?? initializeApp());
  const machine = firestore.collection('machines').doc(data.machineId);
  await firestore.runTransaction(async transaction => {
    await transaction.get(machine);
    transaction.update(machine, { lastSeenAt: data.lastSeenAt });
  });
});
