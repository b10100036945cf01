// Sentences from which the sample's advice is put together, so that a review's words agree with its scores.
// Each score has three lists: for 1 or 2, for 3, and for 4 or 5.

const zh = {
  overall: [
    [
      '老师基本照着课件念，很难听进去。',
      '讲得比较乱，一学期下来没记住什么。',
      '提问很少得到回应，主要靠自学。',
      '内容和课程简介差得有点远，不太推荐。',
      '节奏忽快忽慢，重点全靠猜。',
    ],
    [
      '讲课中规中矩。',
      '前半学期不错，后面有点赶。',
      '内容还行，就是互动少了些。',
      '有兴趣的话能学到东西，没兴趣会犯困。',
    ],
    [
      '老师备课非常用心，例子一个接一个。',
      '讲得清楚又有趣，一节课过得很快。',
      '是我上过最喜欢的通识课。',
      '课后提问都会耐心回答。',
      '本来只想凑学分，结果一节都没舍得翘。',
      '能感觉到老师是真的热爱这门课。',
      '条理很清晰，零基础也听得懂。',
      '已经推荐给全宿舍了。',
    ],
  ],
  grading: [
    [
      '给分很严，身边大多是七十几。',
      '在意绩点的同学慎重。',
      '不调分，扣分点也不太透明。',
      '花了不少功夫，分数还是不理想。',
    ],
    ['给分正常，付出多少拿多少。', '八十出头不难，上九十要下功夫。', '分数不高不低，还算公平。'],
    [
      '给分很大方。',
      '认真完成任务基本都有九十。',
      '最后成绩比预期高。',
      '评分标准开学就讲清楚了，照着做就有好成绩。',
      '对绩点很友好。',
    ],
  ],
  workload: [
    ['平时几乎没有作业。', '课外基本不占时间。', '任务很少，课多的学期也能选。'],
    ['每周大概要花一两个小时。', '有三四次小作业，量可以接受。'],
    ['任务量不小，别和硬课排在同一学期。', '每周都有作业，要留够时间。', '花的时间快赶上专业课了。'],
  ],
  assessment: {
    exam: ['期末是考试，最后一节课的复习一定要去。', '考题多出自课上的例子，笔记记好。', '建议提前两周开始复习。'],
    paper: [
      '期末交一篇三千字左右的论文，题目选小一点更好写。',
      '论文会查重，引用格式要规范。',
      '论文写自己的想法比堆资料得分高。',
    ],
    project: ['期末看作品，早点动手。', '大作业中途找老师聊一次，会少走弯路。', '最后有展示环节，提前练一遍。'],
    attendance: ['成绩主要看出勤，别缺课就行。', '每次课都签到，请假要提前说。'],
    mixed: ['平时、展示和期末各占一部分，哪项都别落下。', '平时分占一半，随堂小测别错过。'],
  },
};

const en = {
  overall: [
    [
      'The lectures are mostly slides read aloud.',
      'Hard to follow, and questions get short answers.',
      'I would not take it again.',
    ],
    ['The teaching is fine, if a little dry.', 'It starts well and feels rushed by the end.'],
    [
      'Clear, funny and well prepared every week.',
      'The best elective I have taken here.',
      'I came for the credit and never missed a class.',
      'The teacher knew all our names by week three.',
      'No background needed; everything is explained from the start.',
    ],
  ],
  grading: [
    ['Marks are low, so think twice if your GPA matters.', 'The marking is strict and there is no curve.'],
    ['Grading is fair: you get what you put in.', 'A decent mark is easy, a top one takes work.'],
    ['Grading is generous.', 'Follow the rubric and you will do well.', 'My mark was higher than I expected.'],
  ],
  workload: [
    ['There is hardly any homework.', 'Easy to fit into a busy term.'],
    ['Allow an hour or two a week.', 'A few short assignments, nothing heavy.'],
    ['Something is due every week, so plan for it.', 'It took as much time as a core course.'],
  ],
  assessment: {
    exam: ['The exam follows the examples from class, so take notes.', 'Do not skip the revision session.'],
    paper: ['Pick a narrow topic for the final paper.', 'Start the paper early and cite properly.'],
    project: ['Start the project early and ask for feedback halfway.', 'Rehearse the final presentation.'],
    attendance: ['Turn up every week and you will be fine.', 'Attendance is taken at every class.'],
    mixed: ['Quizzes, a talk and the final all count.', 'Half the mark is coursework, so keep up.'],
  },
};

export const PHRASES = { zh, en };
