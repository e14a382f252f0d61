- id: c_reasoning_terms_001
  front: Conclusion
  back: >-
    The claim that an argument is trying to establish. It can come first, last or in the middle;
    find it by asking which statement the others support.
  example: >-
    ==The canteen should open earlier.== The first shift starts at six, and nothing nearby serves
    breakfast.

- id: c_reasoning_terms_002
  front: Premise
  back: >-
    A statement offered as a reason for a conclusion. In most questions you accept the premises as
    true and test the step from them to the conclusion.
  example: >-
    ==The tyres are worn smooth==, so the van is unsafe to drive.

- id: c_reasoning_terms_003
  front: Assumption
  back: >-
    An unstated claim that an argument depends on. It fills a gap between evidence and conclusion;
    anything the passage actually says is not an assumption.
  example: >-
    “Ishaan has a degree in French, so he can interpret for us” assumes that ==the degree means he
    speaks it well enough==.

- id: c_reasoning_terms_004
  front: Inference
  back: >-
    A claim drawn from given information. Unlike an assumption, which an argument needs beforehand,
    an inference comes out of what is stated.
  example: >-
    All the morning trains were late, and Leela took one of them. We can infer that ==her train was
    late==.

- id: c_reasoning_terms_005
  front: Necessary condition
  back: >-
    Something that must be present for a result to occur. Its absence rules the result out, but its
    presence does not guarantee it.
  example: >-
    ==Fuel is needed== for the generator to run, but a full tank will not help if the motor is
    broken.

- id: c_reasoning_terms_006
  front: Sufficient condition
  back: >-
    Something that guarantees a result. It need not be the only route, so the result can occur
    without it.
  example: >-
    ==Being divisible by four is enough== to make a number even, though six is even without it.

- id: c_reasoning_terms_007
  front: Negation test
  back: >-
    A check for a required assumption: suppose the option is false. If the argument collapses, it
    needed that option; if it survives, it did not.
  example: >-
    A firm plans to reach farmers by radio. If ==no farmers listen to radio==, the plan fails, so it
    assumes that some do.

- id: c_reasoning_terms_008
  front: Correlation
  back: >-
    A tendency for two things to vary together. It does not by itself show cause: the link could run
    either way, come from a third factor or be chance.
  example: >-
    ==Children with bigger feet tend to read better==, but only because they are older.

- id: c_reasoning_terms_009
  front: Weaken
  back: >-
    To make a conclusion less likely. The right option need not disprove it, and usually leaves the
    evidence standing while showing that it proves less than claimed.
  example: >-
    The owner credits her new menu for the extra diners. But ==the restaurant next door closed that
    same week==.

- id: c_reasoning_terms_010
  front: Strengthen
  back: >-
    To make a conclusion more likely, often by closing a gap or ruling out a rival explanation.
    Proof is not required, and repeating the evidence adds nothing.
  example: >-
    Injuries fell at the depot that got new ladders. At ==similar depots with the old ladders, they
    did not fall==.

- id: c_reasoning_terms_011
  front: Alternative explanation
  back: >-
    A different account of the same evidence. Raising a plausible one weakens a causal claim;
    eliminating one strengthens it.
  example: >-
    Fewer complaints may mean better service, or simply that ==the complaints line has stopped
    working==.

- id: c_reasoning_terms_012
  front: Contrapositive
  back: >-
    “If A, then B” rewritten as “If not B, then not A”. Swap the parts and negate both: the result
    says exactly what the original says.
  example: >-
    If the shop is open, its shutter is up. So ==if the shutter is not up, the shop is not open==.

- id: c_reasoning_terms_013
  front: Converse
  back: >-
    “If A, then B” turned into “If B, then A”. It may happen to be true, but it does not follow.
    Relying on it is called *affirming the consequent*.
  example: >-
    Every square has four sides. It does not follow that ==every four-sided figure is a square==.

- id: c_reasoning_terms_014
  front: Denying the antecedent
  back: >-
    The error of arguing from “If A, then B” and “not A” to “not B”. The rule never said that A was
    the only way to get B.
  example: >-
    “If the battery is flat, the car won’t start; ==it isn’t flat, so the car will start==.” But the
    tank could be empty.

- id: c_reasoning_terms_015
  front: Reverse causation
  back: >-
    The possibility that the supposed effect is really the cause. Whenever two things go together,
    ask which came first.
  example: >-
    People with walking sticks are often unsteady. The sticks are not to blame: ==unsteadiness leads
    people to use them==.

- id: c_reasoning_terms_016
  front: Confounding factor
  back: >-
    A third thing that influences both the supposed cause and the effect, creating or distorting a
    link between them.
  example: >-
    Cold-drink sales and heatstroke rise together because ==hot weather drives both==.

- id: c_reasoning_terms_017
  front: Intermediate conclusion
  back: >-
    A claim that is supported by one statement and then used to support another. It often follows
    *so*, which makes it a tempting wrong choice for the main conclusion.
  example: >-
    The pass is blocked, so ==the supplies will be late==. We should therefore ration the rice.

- id: c_reasoning_terms_018
  front: Unrepresentative sample
  back: >-
    A group that differs in a relevant way from the population it is meant to describe. Making it
    larger does not cure the bias.
  example: >-
    To learn how often the city’s residents fly, the researchers ==questioned people at the
    airport==.

- id: c_reasoning_terms_019
  front: Hasty generalisation
  back: >-
    Drawing a broad rule from too few cases. The cases may be perfectly true; there are just not
    enough of them to carry the conclusion.
  example: >-
    “==Two of their parcels came late, so== that courier never delivers on time.”

- id: c_reasoning_terms_020
  front: Paradox
  back: >-
    In test questions, two facts that seem to conflict. The answer shows how both can be true; it
    does not deny either or explain just one.
  example: >-
    ==The best hospital has the highest death rate.== The puzzle vanishes once you learn that it
    takes the gravest cases.

- id: c_reasoning_terms_021
  front: Scope
  back: >-
    The people, places, times and subject that a claim covers. Many flawed arguments offer evidence
    about one range and conclude about a wider or different one.
  example: >-
    The study tested ==adult runners in winter==, so it cannot settle what children should drink in
    May.

- id: c_reasoning_terms_022
  front: Fact
  back: >-
    In fact–inference–judgement questions, a statement of something seen, heard or recorded that can
    be checked. You classify its form; you need not know whether it is accurate.
  example: >-
    The port ==handled 412 ships in June==, according to its register.

- id: c_reasoning_terms_023
  front: Judgement
  back: >-
    A statement of approval, disapproval or what ought to be done. Words like *should* and
    *deplorable* are clues. An inference reasons from facts; a judgement evaluates them.
  example: >-
    It is ==shameful== that the park has been left in this state.

- id: c_reasoning_terms_024
  front: Valid argument
  back: >-
    One whose conclusion cannot be false if its premises are true. Validity concerns the link alone,
    so a valid argument can have absurd premises.
  example: >-
    “All fish can sing, and sardines are fish, so sardines can sing” is ==valid==, though its first
    premise is false.

- id: c_reasoning_terms_025
  front: Sound argument
  back: >-
    A valid argument whose premises are all true. Its conclusion must therefore be true. An argument
    can be unsound through bad logic or through a false premise.
  example: >-
    “All whales are mammals, and no mammals are insects, so no whales are insects” is ==sound==.

- id: c_reasoning_terms_026
  front: Counterexample
  back: >-
    A single case that shows a universal claim to be false. It defeats *all* or *never*, but one
    case does not defeat *most* or *usually*.
  example: >-
    The ==ostrich== disproves “All birds can fly” and leaves “Most birds can fly” standing.

- id: c_reasoning_terms_027
  front: Circular reasoning
  back: >-
    Supporting a claim with a premise that already takes it for granted. Also called *begging the
    question*. Look for the conclusion returning in different words.
  example: >-
    “The guidebook is reliable. ==We know because it says so, and a reliable book would not mislead
    us.==”

- id: c_reasoning_terms_028
  front: Ad hominem
  back: >-
    Attacking the person instead of the argument. A speaker’s character or motive may justify
    checking their evidence, but does not show that their conclusion is false.
  example: >-
    “Ignore her case for a cycle track; ==she can’t even keep her desk tidy==.”

- id: c_reasoning_terms_029
  front: Straw man
  back: >-
    Misstating an opponent’s view so that it is easier to attack. Compare what was actually proposed
    with what the reply rejects.
  example: >-
    “Let’s set less homework.” “So ==you want children to learn nothing at all==?”

- id: c_reasoning_terms_030
  front: False dilemma
  back: >-
    Presenting two options as the only ones when others exist. Rejecting one then seems to prove the
    other. Ask what has been left off the list.
  example: >-
    “==Either we double the fees or we close the club==,” said the secretary, ignoring the chance to
    cut costs.

- id: c_reasoning_terms_031
  front: Post hoc fallacy
  back: >-
    Concluding that one event caused another merely because it came first. A cause cannot follow its
    effect, but coming earlier does not make something the cause.
  example: >-
    “I changed my bat and then scored a century, so ==the new bat did it==.”

- id: c_reasoning_terms_032
  front: Rate versus count
  back: >-
    A percentage and a number can move in opposite directions when the total changes. You cannot get
    from one to the other without knowing the base.
  example: >-
    Faulty units rose from 10 to 15, but output rose from 100 to 300, so ==the fault rate halved==.

- id: c_reasoning_terms_033
  front: Argument by analogy
  back: >-
    Reasoning that what holds in one case will hold in a similar one. A difference weakens it only
    when that difference bears on the result.
  example: >-
    “Rental cycles thrived in one town, so ==they will thrive in ours==.” But that town is flat, and
    ours is steep.

- id: c_reasoning_terms_034
  front: Self-selection
  back: >-
    A bias that arises when people choose which group to join. Those who opt in may have differed
    from the rest before anything was done to them.
  example: >-
    Students at the optional class scored higher, but perhaps ==only the keenest signed up==.

- id: c_reasoning_terms_035
  front: Sufficient assumption
  back: >-
    A claim that, added to the premises, guarantees the conclusion. It may say more than the
    argument needs, so the negation test is the wrong tool for it.
  example: >-
    “Zoya is a pilot, so she is punctual” becomes airtight if we add that ==all pilots are
    punctual==.

- id: c_reasoning_terms_036
  front: Syllogism
  back: >-
    An argument that draws a conclusion from two premises sharing a term. Judge it only by what the
    premises force, however odd they sound.
  example: >-
    ==All tablas are drums, and all drums are instruments==, so all tablas are instruments.

- id: c_reasoning_terms_037
  front: Undistributed middle
  back: >-
    The error of linking two groups just because both fall within a third. They may occupy quite
    separate parts of it.
  example: >-
    “All surgeons are graduates, and all architects are graduates, ==so some surgeons are
    architects==.”

- id: c_reasoning_terms_038
  front: Deduction
  back: >-
    Reasoning that aims to make its conclusion certain, given the premises. A *must be true*
    question demands this standard: one possible exception eliminates an option.
  example: >-
    The key is in one of two drawers, and it is not in the top one. ==It must be in the other.==

- id: c_reasoning_terms_039
  front: Induction
  back: >-
    Reasoning from observed cases to a general rule or a new case. It makes a conclusion probable at
    best, so new evidence can overturn it.
  example: >-
    The cranes have returned each winter for thirty years, so ==they will probably come this winter
    too==.

- id: c_reasoning_terms_040
  front: Control group
  back: >-
    A comparable group that does not get the treatment. It shows what would have happened anyway;
    without one, an improvement is hard to credit.
  example: >-
    Treated plants grew ten centimetres, which seemed impressive until ==the untreated ones== did
    the same.

- id: c_reasoning_terms_041
  front: Equivocation
  back: >-
    Using a word in two senses within one argument. The steps appear to connect only because the
    word looks the same.
  example: >-
    “The public is interested in the actor’s diary, so publishing it serves the public
    ==interest==.”

- id: c_reasoning_terms_042
  front: Appeal to authority
  back: >-
    Resting a claim on who said it. It is a flaw when the source has no relevant expertise, or when
    an expert’s word is treated as proof.
  example: >-
    “This diet must be safe, because ==a famous batsman recommends it==.”

- id: c_reasoning_terms_043
  front: Appeal to ignorance
  back: >-
    Treating a claim as true because it has not been disproved, or as false because it has not been
    proved. Finding nothing counts as evidence only after a proper search.
  example: >-
    “==Nobody has shown that the dye is harmful==, so it is safe.” Nobody has tested it, either.

- id: c_reasoning_terms_044
  front: Appeal to popularity
  back: >-
    Arguing that a claim is true because many people accept it. A survey of opinion establishes what
    is believed, which may differ from what is so.
  example: >-
    “==Nine in ten shoppers believe== that brown eggs are healthier, so they must be.”

- id: c_reasoning_terms_045
  front: Slippery slope
  back: >-
    Claiming that a small step will lead to disaster through a chain of events, without showing that
    each link is likely.
  example: >-
    “Allow one late submission and ==soon no deadline will be met and the college will collapse==.”

- id: c_reasoning_terms_046
  front: Survivorship bias
  back: >-
    Studying only the cases that lasted or succeeded. The failures, now out of sight, may have had
    the very same feature.
  example: >-
    “Old houses were better built,” he says, judging by ==the few that are still standing==.

- id: c_reasoning_terms_047
  front: Base rate
  back: >-
    How common something is to begin with. Ignore it and a large group will look riskier, or more
    gifted, simply because it is large.
  example: >-
    Most of the town’s accidents involve local drivers, but then ==nearly all its drivers are
    local==.

- id: c_reasoning_terms_048
  front: Fallacy of composition
  back: >-
    Assuming that what is true of each part must be true of the whole. Parts can combine to give
    quite different properties.
  example: >-
    “==Every carton is light, so the whole load is light.==” There are four thousand cartons.

- id: c_reasoning_terms_049
  front: Fallacy of division
  back: >-
    Assuming that what is true of a whole must be true of each part. It is the fallacy of
    composition run backwards.
  example: >-
    “==The company is highly profitable, so each of its branches must be.==”

- id: c_reasoning_terms_050
  front: Counterargument
  back: >-
    A case made against a position. Writers often state one in order to answer it, so keep track of
    whose view each sentence gives.
  example: >-
    ==Some object that trees would hide the shopfronts==, but shaded streets attract more walkers.

- id: c_reasoning_terms_051
  front: Concession
  back: >-
    A point that the writer accepts although it favours the other side. It is granted as true,
    unlike an opposing claim that is merely reported.
  example: >-
    ==The old press does print more sharply==, but we can no longer get parts for it.

- id: c_reasoning_terms_052
  front: Rebuttal
  back: >-
    A reply that gives reasons against a claim or objection. Showing that an opponent’s argument
    fails does not, by itself, prove the opposite conclusion.
  example: >-
    To the charge that nobody used the reading room, her ==rebuttal== was a register with six
    thousand entries.

- id: c_reasoning_terms_053
  front: Contradictory statements
  back: >-
    Two statements of which exactly one must be true. The contradictory of *all are* is *at least
    one is not*; this is the negation to use when testing assumptions.
  example: >-
    To deny “Every seat is taken”, you need only claim that ==at least one seat is not taken==.

- id: c_reasoning_terms_054
  front: Contrary statements
  back: >-
    Two statements that cannot both be true but can both be false. Disproving one therefore does not
    establish the other.
  example: >-
    “All the mangoes are ripe” and “None is ripe” are ==both false== if just half are ripe.

- id: c_reasoning_terms_055
  front: Consistent
  back: >-
    Able to be true together. It is a low bar: a statement can be consistent with a passage and
    receive no support from it.
  example: >-
    Wet streets are ==consistent== with rain, and also with a burst pipe.

- id: c_reasoning_terms_056
  front: Hypothesis
  back: >-
    A proposed explanation awaiting a test. A successful prediction supports it most when rival
    explanations would have predicted something else.
  example: >-
    Her ==hypothesis== is that street lamps draw the moths; if so, fewer should come when the lamps
    are off.

- id: c_reasoning_terms_057
  front: Principle
  back: >-
    A general rule used to justify a particular decision. To apply one, check that the case meets
    every condition it sets.
  example: >-
    ==Whoever damages a borrowed thing should pay for it==, so Nikhil owes Sara a new racket.

- id: c_reasoning_terms_058
  front: Anecdotal evidence
  back: >-
    A personal story offered in support of a general claim. It can show that something is possible,
    but not how common it is.
  example: >-
    “Smoking can’t be so harmful: ==my neighbour smoked daily and lived to ninety==.”

- id: c_reasoning_terms_059
  front: Cherry-picking
  back: >-
    Citing the evidence that suits a claim and omitting the rest. Every figure quoted can be true
    while the picture is false.
  example: >-
    The brochure shows ==the fund’s three good years== and leaves out its seven bad ones.

- id: c_reasoning_terms_060
  front: Red herring
  back: >-
    A point that draws attention away from the issue. It may be true and important, yet it has no
    bearing on the claim in dispute.
  example: >-
    Asked why the lifts keep failing, the builder spoke of ==the awards won by the garden==.

- id: c_reasoning_terms_061
  front: Tu quoque
  back: >-
    Rejecting an argument because the speaker does not live by it. Latin for “you too”. Hypocrisy
    does not make the advice wrong.
  example: >-
    “Why should I believe that sleep matters? ==You stay up until two yourself.==”

- id: c_reasoning_terms_062
  front: Reductio ad absurdum
  back: >-
    Disproving a claim by showing that it leads to a contradiction or an absurdity. The writer
    supposes the claim only in order to reject it.
  example: >-
    Suppose there were a largest whole number. ==Adding one would give a number larger than the
    largest==, so no such number exists.

- id: c_reasoning_terms_063
  front: Regression to the mean
  back: >-
    The tendency of an extreme result, when partly due to luck, to be followed by a more ordinary
    one. Whatever was done in between may wrongly get the credit or blame.
  example: >-
    After her worst round ever, the golfer bought new shoes and improved, ==as she probably would
    have anyway==.

- id: c_reasoning_terms_064
  front: Sunk cost fallacy
  back: >-
    Continuing with something because of what has already been spent and cannot be recovered. Only
    the costs and benefits still to come should decide.
  example: >-
    “The software will never work, but ==we have spent forty lakh on it, so we must go on==.”

- id: c_reasoning_terms_065
  front: Gambler’s fallacy
  back: >-
    Believing that a run of one outcome makes the other due, when each event is independent of the
    last.
  example: >-
    “This fair coin has landed heads five times, so ==tails is more likely next==.” The chance is
    still one in two.

- id: c_reasoning_terms_066
  front: Burden of proof
  back: >-
    The duty to support a claim, which normally falls on whoever makes it. Challenging others to
    disprove it is no substitute for evidence.
  example: >-
    If you say the tonic improves memory, the ==burden of proof== is yours; I need not show that it
    fails.
