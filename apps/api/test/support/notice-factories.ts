const WATER_NOTICE = { kind: 'maintenance', title: 'Water off', body: 'From nine until noon.' };

/** Posts a notice and runs its fan-out. Returns it with its `path`. */
export async function sendNotice(community, input = {}) {
  const { body } = await community.manager
    .post(`${community.path}/notices`, { ...WATER_NOTICE, ...input })
    .expect(201);
  await community.api.runDueJobs();
  return { ...body, path: `${community.path}/notices/${body.id}` };
}

export function openNotice(community, member, notice) {
  return member.post(`${community.path}/notifications/read?subjectId=${notice.id}`).expect(204);
}

export async function getReach(community, notice) {
  return (await community.manager.get(`${notice.path}/reach`).expect(200)).body;
}
