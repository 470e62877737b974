import type { people as english } from '../en/people';

export const people: typeof english = {
  search: '姓名或工号',
  none: '没有找到员工',
  tryAnother: '请换一段姓名或工号再试。',
  officeImports: '办公室导入员工后会显示在这里。',
  duty: { on: '在岗', off: '不在岗', left: '已离职' },
  cannotCall: '此设备无法拨打电话。',
};
