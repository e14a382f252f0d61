- id: c_tone_001
  front: Ambivalent
  back: >-
    Having mixed feelings: drawn to something and put off by it at once. Look for both praise and
    doubt; an indifferent writer shows neither.
  example: >-
    She was ==ambivalent== about the transfer, eager for the role but sorry to leave Chennai.

- id: c_tone_002
  front: Sceptical
  back: >-
    Unconvinced until shown better evidence. A sceptical writer questions a claim without declaring
    it false, so an option saying the writer *rejects* it goes too far.
  example: >-
    The auditor was ==sceptical== of the sudden jump in sales and asked to see the invoices.

- id: c_tone_003
  front: Objective
  back: >-
    Guided by evidence, with personal feeling kept out. An objective writer can still reach a firm
    verdict; a *neutral* one takes no side.
  example: >-
    Her ==objective== report set out the test results for all three pumps and showed that the
    cheapest lasted longest.

- id: c_tone_004
  front: Critical
  back: >-
    Finding fault, usually with reasons. It need not be angry. Check the target: a writer can be
    critical of a method while supporting its aim.
  example: >-
    The editorial welcomes the new bus lanes but is ==critical== of the way they are policed.

- id: c_tone_005
  front: Analytical
  back: >-
    Taking a subject apart to show how or why it works. Look for causes, comparisons and inferences;
    a *descriptive* passage only tells you what it is like.
  example: >-
    His ==analytical== piece traces the airline’s collapse to three decisions and shows how each
    forced the next.

- id: c_tone_006
  front: Cynical
  back: >-
    Assuming that people act from selfish motives, whatever they say. A sceptic doubts the evidence;
    a cynic doubts the sincerity.
  example: >-
    “They only planted those trees for the photograph,” was his ==cynical== verdict.

- id: c_tone_007
  front: Neutral
  back: >-
    Taking no side. Strong opinions may appear, but they belong to the people being quoted. One
    *rightly* or *sadly* in the writer’s own voice ends the neutrality.
  example: >-
    The bulletin stayed ==neutral==, reporting the drivers’ demands and the company’s reply without
    comment.

- id: c_tone_008
  front: Ironic
  back: >-
    Meaning something different from what the words say, or pointing to an outcome that mocks
    expectation. Unlike sarcasm, irony need not aim to hurt anyone.
  example: >-
    Her account of the punctuality seminar, which began an hour late, is gently ==ironic==.

- id: c_tone_009
  front: Sarcastic
  back: >-
    Saying the opposite of what is meant in order to sting. Look for praise that the facts make
    absurd, and a target who is meant to feel it.
  example: >-
    “Only three weeks late? What speed!” came the client’s ==sarcastic== reply.

- id: c_tone_010
  front: Cautiously optimistic
  back: >-
    Expecting a good result while admitting it could go wrong. Both halves need evidence. Hope wins
    here, whereas an *ambivalent* writer remains torn.
  example: >-
    Growers are ==cautiously optimistic==: the flowering has been excellent, though one hailstorm
    could still ruin the crop.

- id: c_tone_011
  front: Dismissive
  back: >-
    Treating an idea as unworthy of serious thought. A critical writer argues with a view; a
    dismissive one waves it away with words like *mere* or *fad*.
  example: >-
    The chairman was ==dismissive==, calling the proposal a passing craze and moving to the next
    item.

- id: c_tone_012
  front: Laudatory
  back: >-
    Full of praise. It is stronger than *approving*, so a passage with serious reservations rules it
    out, however warmly it begins.
  example: >-
    The ==laudatory== review called her first novel flawless, fearless and the finest of the decade.

- id: c_tone_013
  front: Indifferent
  back: >-
    Not caring either way. It is seldom an author’s attitude to the main subject, since people
    rarely write about what bores them. Do not confuse it with *neutral*.
  example: >-
    He was ==indifferent== to the choice of venue and did not even open the shortlist.

- id: c_tone_014
  front: Disinterested
  back: >-
    Having nothing to gain from the outcome, and so able to judge fairly. In careful usage it
    differs from *uninterested*, which means not curious.
  example: >-
    The partners wanted a ==disinterested== valuer, someone with no stake in either firm.

- id: c_tone_015
  front: Apprehensive
  back: >-
    Uneasy about something that may happen. It looks forward and stays uncertain; a *pessimistic*
    writer goes further and expects the bad outcome.
  example: >-
    Shopkeepers are ==apprehensive== about the bypass, unsure whether travellers will still stop in
    town.

- id: c_tone_016
  front: Nostalgic
  back: >-
    Looking back with affection and longing. Writing about the past is not enough: the writer must
    miss it.
  example: >-
    He grows ==nostalgic== about night trains, shared tiffins and the long summers at his
    grandmother’s house.

- id: c_tone_017
  front: Didactic
  back: >-
    Setting out to teach, often with a moral. An informative writer gives you facts; a didactic one
    also tells you what lesson to draw.
  example: >-
    The stories are openly ==didactic==, each closing with a warning against greed or haste.

- id: c_tone_018
  front: Indignant
  back: >-
    Angry because something is unfair. Look for a wrong done to someone; irritation at a mere
    inconvenience does not qualify.
  example: >-
    Passengers were ==indignant== at being fined for a fault in the railway’s own ticket machines.

- id: c_tone_019
  front: Condescending
  back: >-
    Talking down to others, often under a show of kindness. The politeness separates it from
    *contemptuous*, where the low opinion is out in the open.
  example: >-
    “It’s a sweet little idea, but leave the sums to us,” said the ==condescending== consultant.

- id: c_tone_020
  front: Satirical
  back: >-
    Ridiculing folly through exaggeration or imitation in order to expose it. A humorous piece may
    only want a laugh; satire has a criticism to make.
  example: >-
    Her ==satirical== sketch features a committee formed to find out why there are so many
    committees.

- id: c_tone_021
  front: Pragmatic
  back: >-
    Judging by what will work in practice. A pragmatic writer weighs costs and accepts an imperfect
    fix that an idealist would refuse.
  example: >-
    The engineer was ==pragmatic==: a new bridge would be better, but repairs could be finished
    before the rains.

- id: c_tone_022
  front: Dispassionate
  back: >-
    Unswayed by emotion, even when the subject invites it. It describes calm handling, and does not
    imply that the writer does not care.
  example: >-
    The inquiry gives a ==dispassionate== account of the fire, minute by minute, with no word of
    outrage.

- id: c_tone_023
  front: Tentative
  back: >-
    Offered as a first view, open to change. Look for *perhaps* and *seems*. An option that has such
    a writer *proving* something overstates the passage.
  example: >-
    With only two graves excavated, the team’s dating of the settlement is ==tentative==.

- id: c_tone_024
  front: Dogmatic
  back: >-
    Stating opinions as beyond question and refusing to consider others. Confidence alone is not
    dogmatism: a writer who answers objections with evidence is arguing.
  example: >-
    The coach was ==dogmatic==: there was one correct grip, and he would hear no discussion of it.

- id: c_tone_025
  front: Sympathetic
  back: >-
    Sharing someone’s feelings, or well disposed towards an idea. Being sympathetic to a view falls
    short of endorsing all of it.
  example: >-
    The author is ==sympathetic== to the weavers’ campaign, though she doubts that a subsidy would
    save their trade.

- id: c_tone_026
  front: Resigned
  back: >-
    Accepting something unwelcome because it cannot be changed. The writer still dislikes it but has
    stopped resisting, so a call to action rules this tone out.
  example: >-
    “The river will take the field sooner or later,” he said with a ==resigned== shrug.

- id: c_tone_027
  front: Contemptuous
  back: >-
    Regarding someone or something as worthless. This is far stronger than disapproval; choose it
    only when the language insults or sneers.
  example: >-
    The critic was ==contemptuous== of the sequel, calling it rubbish made by people incapable of
    anything else.

- id: c_tone_028
  front: Measured
  back: >-
    Careful and restrained, with no claim stronger than its evidence. A measured writer may disagree
    firmly, but does so without heat or exaggeration.
  example: >-
    In a ==measured== reply, she accepted two of the complaints and explained why the third was
    mistaken.

- id: c_tone_029
  front: Polemical
  back: >-
    Attacking a position forcefully, as one side in a dispute. Expect a named opponent and few
    concessions. It may be well argued, but it is never neutral.
  example: >-
    His ==polemical== book is a sustained assault on the idea that cities should be built around
    cars.

- id: c_tone_030
  front: Equivocal
  back: >-
    Open to more than one reading, often to avoid commitment. An ambivalent person has mixed
    feelings; an equivocal one gives an unclear answer.
  example: >-
    Asked whether the plant would close, the director was ==equivocal==: “We are always looking at
    the future.”

- id: c_tone_031
  front: Speculative
  back: >-
    Exploring what might be true, beyond the available evidence. Look for *suppose* and *what if*.
    Do not report the writer’s guesses as findings.
  example: >-
    The last chapter is ==speculative==, imagining what the undeciphered seals might have recorded.

- id: c_tone_032
  front: Reflective
  back: >-
    Thinking quietly over an experience and what it meant. Unlike a nostalgic writer, a reflective
    one need not wish the past back.
  example: >-
    In a ==reflective== essay, the retired surgeon asks what her mistakes taught her about
    listening.

- id: c_tone_033
  front: Appreciative
  back: >-
    Recognising the worth of something with pleasure. It is milder than *laudatory* and leaves room
    for small criticisms, so it often fits a favourable review.
  example: >-
    The review is ==appreciative==, dwelling on the singer’s control while mentioning a slightly
    hurried finish.

- id: c_tone_034
  front: Cautionary
  back: >-
    Warning the reader of a danger. A *cautious* writer is careful about their own claims; a
    cautionary one wants you to be careful.
  example: >-
    Her ==cautionary== column shows how one missed card payment can grow into years of debt.

- id: c_tone_035
  front: Alarmist
  back: >-
    Exaggerating a danger so as to frighten. The label is a criticism: a writer who gives a grave
    but well-supported warning is not alarmist.
  example: >-
    One cracked tile prompted the ==alarmist== headline “Is the whole stadium about to fall?”

- id: c_tone_036
  front: Wry
  back: >-
    Drily amused at something awkward or disappointing. The humour is understated and carries little
    malice, unlike sarcasm.
  example: >-
    “At least the leak has watered the plants,” she said with a ==wry== smile.

- id: c_tone_037
  front: Sardonic
  back: >-
    Grimly mocking, as if expecting the worst of people. It is darker than *wry* and, unlike
    sarcasm, need not say the opposite of what it means.
  example: >-
    “The firm never forgets its staff when there are losses to share,” observed the ==sardonic==
    clerk.

- id: c_tone_038
  front: Scathing
  back: >-
    Severely and harshly critical. It differs from *critical* in degree, so look for words like
    *disgraceful* or *inept* before choosing it.
  example: >-
    The ==scathing== report called the dam’s upkeep negligent, its records a fiction and its
    managers unfit.

- id: c_tone_039
  front: Conciliatory
  back: >-
    Trying to end a quarrel by yielding a little or stressing common ground. It presupposes a
    dispute, but need not admit fault as an apology does.
  example: >-
    The landlord’s second letter was ==conciliatory==, offering to split the repair bill and start
    afresh.

- id: c_tone_040
  front: Defensive
  back: >-
    Anxious to justify oneself against criticism, real or expected. Look for excuses and shifted
    blame; calmly defending a theory does not make a writer defensive.
  example: >-
    Asked a simple question about dates, he turned ==defensive== and insisted that nobody could have
    worked faster.

- id: c_tone_041
  front: Sanguine
  back: >-
    Cheerfully confident, especially when others see reason to worry. It is stronger than hopeful.
    Watch for *less sanguine*, which introduces a doubter.
  example: >-
    Despite two poor quarters, the founder remains ==sanguine== about breaking even by March.

- id: c_tone_042
  front: Pessimistic
  back: >-
    Expecting things to turn out badly. It is a view of outcomes, whereas *cynical* is a view of
    motives: a pessimist may think everyone means well.
  example: >-
    She admires the volunteers but is ==pessimistic== about their chances of reviving the lake.

- id: c_tone_043
  front: Circumspect
  back: >-
    Wary of risk and careful to consider consequences before speaking or acting. A tentative writer
    is unsure; a circumspect one may be sure and still hold back.
  example: >-
    Knowing that her words could move the share price, the treasurer was ==circumspect== about the
    merger.

- id: c_tone_044
  front: Candid
  back: >-
    Honest and direct, especially about awkward facts. The best clue is an admission that does the
    writer no favours.
  example: >-
    The architect is ==candid== about her first building: the roof leaked, and the fault was hers.

- id: c_tone_045
  front: Disparaging
  back: >-
    Making something seem of little worth. Look for belittling words such as *so-called* or
    *amateurish*. Criticism identifies a fault; disparagement lowers a reputation.
  example: >-
    He made ==disparaging== remarks about the rival laboratory, calling it a shed with a logo.

- id: c_tone_046
  front: Derisive
  back: >-
    Laughing at something with scorn. It needs open ridicule as well as a low opinion; contempt
    alone can be cold and silent.
  example: >-
    The claim that the scooter would never need servicing drew ==derisive== hoots from the
    mechanics.

- id: c_tone_047
  front: Reverent
  back: >-
    Showing deep respect, close to awe. An admiring writer may still judge the subject; a reverent
    one treats it as almost above criticism.
  example: >-
    Her former pupils speak of the dancer in ==reverent== whispers and will not alter one step she
    taught.

- id: c_tone_048
  front: Flippant
  back: >-
    Treating a serious matter too lightly. The same joke could be merely playful elsewhere; it is
    the gravity of the subject that makes it flippant.
  example: >-
    Told that the wages were unpaid, he gave the ==flippant== answer that money was overrated
    anyway.

- id: c_tone_049
  front: Incredulous
  back: >-
    Unable or unwilling to believe something. It adds astonishment to a sceptic’s doubt. A listener
    is incredulous; the story is *incredible*.
  example: >-
    “You walked here from Mysuru?” asked the ==incredulous== receptionist.

- id: c_tone_050
  front: Wistful
  back: >-
    Gently sad with longing. Nostalgia looks back at what one had; wistfulness can also be for
    something that never happened.
  example: >-
    He sounded ==wistful== about the music degree he had never taken.

- id: c_tone_051
  front: Elegiac
  back: >-
    Mourning something that has gone or is passing, in a dignified way. Nostalgia enjoys the memory;
    an elegiac passage dwells on the loss.
  example: >-
    The film is an ==elegiac== portrait of a language whose last three speakers are past eighty.

- id: c_tone_052
  front: Grudging
  back: >-
    Given unwillingly. Grudging praise is real praise from someone who would prefer to withhold it,
    so look for phrases like *it must be admitted*.
  example: >-
    “I suppose the thing does work,” he said, with ==grudging== respect for his rival’s design.

- id: c_tone_053
  front: Complacent
  back: >-
    So satisfied with things that one overlooks a danger. It is usually the writer’s charge against
    someone else. Do not confuse it with *complaisant*, eager to please.
  example: >-
    Ten years without a competitor had left the dairy ==complacent== about its late deliveries.

- id: c_tone_054
  front: Earnest
  back: >-
    Serious and sincere. An earnest writer means the words at face value, so any sign of mockery or
    playfulness counts against this option.
  example: >-
    The nurse’s letter is an ==earnest== appeal for blood donors, without a single joke or flourish.

- id: c_tone_055
  front: Provocative
  back: >-
    Meant to stir a reaction or unsettle an accepted view. It need not be hostile: the aim may
    simply be to make you think.
  example: >-
    She opens with a ==provocative== question: would children learn more if schools abolished marks?

- id: c_tone_056
  front: Partisan
  back: >-
    Committed to one side and unfair to the other. Having an opinion is not enough; look for
    evidence judged by a double standard.
  example: >-
    The ==partisan== commentator called the home side’s dropped catches bad luck and the visitors’
    dropped catches incompetence.

- id: c_tone_057
  front: Exasperated
  back: >-
    Irritated beyond patience, usually by something repeated. Look for *yet again*. Indignation
    responds to injustice; exasperation can come from a mere nuisance.
  example: >-
    “That is the fifth time I have sent this form,” wrote the ==exasperated== customer.

- id: c_tone_058
  front: Rueful
  back: >-
    Regretful, often with a touch of humour at one’s own expense. It suits a blunder; *remorseful*
    suits serious guilt over harm done.
  example: >-
    With a ==rueful== grin, she recalled selling the shares a week before they doubled.

- id: c_tone_059
  front: Effusive
  back: >-
    Pouring out praise or thanks without restraint. The word describes the manner and often hints at
    excess; *laudatory* says only that the praise is high.
  example: >-
    His ==effusive== thanks for the loan of a pen went on for a full minute.

- id: c_tone_060
  front: Caustic
  back: >-
    Bitingly and often wittily critical. Like *acerbic*, it points to sharp phrasing; a blunt list
    of faults is harsh without being caustic.
  example: >-
    “The play has a happy ending, in that it ends,” ran one ==caustic== review.

- id: c_tone_061
  front: Matter-of-fact
  back: >-
    Plain and unemotional, treating even startling events as ordinary. The clue is the gap between
    dramatic content and flat delivery.
  example: >-
    “The engine failed, so we landed in a field and had lunch,” reads the pilot’s ==matter-of-fact==
    diary.

- id: c_tone_062
  front: Whimsical
  back: >-
    Playfully fanciful. It delights in odd ideas for their own sake and, unlike satire, has no
    target to attack.
  example: >-
    The ==whimsical== essay wonders whether lost umbrellas gather somewhere to discuss their owners.

- id: c_tone_063
  front: Bemused
  back: >-
    Puzzled or mildly bewildered. It looks like *amused*, which is the trap: the evidence you need
    is confusion, with or without a smile.
  example: >-
    The ==bemused== visitor studied the two signs, each pointing to the exit in a different
    direction.

- id: c_tone_064
  front: Self-deprecating
  back: >-
    Making light of one’s own ability, usually with humour. Do not take it literally: the modesty
    may come from a real expert.
  example: >-
    The prize-winning chef is ==self-deprecating==, claiming that she merely burns things less often
    than she used to.

- id: c_tone_065
  front: Pedantic
  back: >-
    Fussing over small points of correctness while the main issue goes by. *Meticulous* praises
    attention to detail; pedantic complains of it.
  example: >-
    His ==pedantic== response to the flood warning was to correct its punctuation.

- id: c_tone_066
  front: Deferential
  back: >-
    Yielding respectfully to someone’s rank or expertise. A deferential writer may disagree, but
    softly. When respect turns into fawning, the word is *obsequious*.
  example: >-
    “You will know far better than I do, Professor,” began the ==deferential== note pointing out her
    error.
