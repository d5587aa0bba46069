import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';

import { API_URL } from './addresses';
import { ACCOUNTS, createApiClient, createJob } from './api';
import { getButton } from './app';
import { registerEquipment } from './dispatch';

const PNG_PATH = 'server/dev/demo/artwork/vayu-p5.png';

/** Registers a unit and submits one report per outlet temperature, each with `findings`. */
export async function createEquipmentWithHistory(temperatures, findings = {}) {
  const equipment = await registerEquipment();
  const coordinator = await createApiClient(ACCOUNTS.coordinator);
  const engineer = await createApiClient(ACCOUNTS.otherEngineer);
  for (const temperature of temperatures) {
    const job = await coordinator.postJson('/jobs', {
      equipmentId: equipment.id,
      type: 'audit',
      scheduledAt: new Date().toISOString(),
      engineerId: engineer.user.id,
    });
    await submitReport(engineer, job, temperature, findings);
  }
  return equipment;
}

/** Creates a job on a unit with a rising outlet temperature and a failed item. */
export async function createRepeatJob() {
  const { serialNo } = await createEquipmentWithHistory([78, 81, 86, 91], {
    coolers: { result: 'failed', comment: 'Fins clogged with lint. कूलर की सफ़ाई ज़रूरी है।' },
  });
  return createJob(serialNo);
}

export async function chooseParameter(page, label) {
  await getButton(page, /^[A-Z].+ on \d+ [A-Z][a-z]{2}/).click();
  await page.getByRole('radio', { name: label }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

async function submitReport(engineer, job, temperature, findings) {
  const parameters = await engineer.getJson(`/parameter-templates/${job.parameterTemplateId}`);
  const checklist = await engineer.getJson(`/checklist-templates/${job.checklistTemplateId}`);
  const id = randomUUID();
  await engineer.postJson('/reports', { id, jobId: job.id, startedAt: new Date().toISOString() });
  await engineer.postJson(`/reports/${id}/submit`, {
    parameters: parameters.items.map(({ key, min, max }) => ({
      key,
      value: key === 'outlet_temperature' ? temperature : (min + max) / 2,
    })),
    checklist: checklist.items.map(({ key }) => ({ key, result: 'ok', ...findings[key] })),
    workDone: `Measured ${temperature} degrees.`,
    partsReplaced: '',
    runningHours: job.equipment.runningHours + 1,
    customerRepName: 'Sanjay Patil',
    signatureFileId: await uploadSignature(engineer, id),
    attachments: [],
    submittedAt: new Date().toISOString(),
  });
}

async function uploadSignature({ token }, reportId) {
  const fields = { id: randomUUID(), parentType: 'report', parentId: reportId, kind: 'signature' };
  const body = new FormData();
  for (const [name, value] of Object.entries(fields)) body.append(name, value);
  body.append('file', new Blob([await readFile(PNG_PATH)]), 'signature.png');
  const response = await fetch(`${API_URL}/attachments`, {
    method: 'POST',
    headers: { Authorization: `Token ${token}` },
    body,
  });
  expect(response.status).toBe(201);
  return fields.id;
}
