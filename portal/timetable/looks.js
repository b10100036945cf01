// Where a page does not label a word, these tell a person from a course.
import { tidyTeachers } from './tidy.js';

const PEOPLE =
  /^(?:(?:[\u4e00-\u9fa5]{2,4}\d{0,2}|[\u4e00-\u9fa5]+[·•][\u4e00-\u9fa5·•]+|[A-Za-z]{3,})(?:[,，、]|$))+$/;
const COURSE_ENDING =
  /(?:实[习践训验]|见习|设计|教[育学]|训练|论文|政策|技[能术]|[概理导]论|基础|指导|劳动|活动|调[查研]|测试|健康|安全|英语|体育|[课史)）\dA-Za-zⅠ-Ⅻ])$/;
const COMMON_SURNAMES =
  '王李张刘陈杨黄赵吴周徐孙马朱胡郭何林罗高郑梁谢宋唐许邓韩冯曹彭曾肖田董潘袁蔡蒋余于杜叶程魏苏吕丁任卢姚沈钟姜崔谭陆范汪廖石金韦贾夏付方邹熊白孟秦邱侯江尹薛闫雷龙黎史陶贺毛段郝顾龚邵万覃武钱戴严莫孔常汤赖';

export const namesPeople = (word) => PEOPLE.test(word) || PEOPLE.test(tidyTeachers(word).join());

export const hasCommonSurname = (word) => word !== '' && COMMON_SURNAMES.includes(word[0]);

export const endsLikeCourse = (word) => COURSE_ENDING.test(word);
