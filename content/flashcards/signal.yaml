- id: c_signal_001
  front: However
  back: >-
    Turns against or limits what was just said. The writer’s own point often follows it. In a
    jumble, a sentence opening with this contrast needs another before it.
  example: >-
    The new seed yields more grain. ==However==, it needs twice as much water.

- id: c_signal_002
  front: Therefore
  back: >-
    Introduces a conclusion drawn from what came before. It may be only a step on the way, so check
    whether that claim goes on to support another.
  example: >-
    The ink was not made until 1950. The letter, dated 1890, is ==therefore== not what it claims to
    be.

- id: c_signal_003
  front: Because
  back: >-
    Introduces a reason or cause. The claim being supported or explained is in the other clause,
    whichever of the two comes first.
  example: >-
    ==Because== the soil drains poorly, the plot is a bad choice for an orchard.

- id: c_signal_004
  front: Although
  back: >-
    Grants a fact that might lead you to expect the opposite of the main clause. Both are asserted,
    but the main clause carries the writer’s point.
  example: >-
    ==Although== the flat is small, it is the best we have seen.

- id: c_signal_005
  front: If
  back: >-
    Introduces a sufficient condition: when it is met, the result follows. It does not say the
    condition is met, or that the result cannot come another way.
  example: >-
    ==If== it rains, the match will be moved indoors. A dry day does not guarantee an outdoor game.

- id: c_signal_006
  front: Only if
  back: >-
    Introduces a necessary condition. “A only if B” means that A cannot be true without B. It does
    not promise that B brings A.
  example: >-
    You will be interviewed ==only if== you pass the written test, but passing may not be enough.

- id: c_signal_007
  front: Unless
  back: >-
    Read it as *if not*. “A unless B” says that without B, A holds. Strictly, it does not tell you
    what happens when B is true.
  example: >-
    The seedlings will die ==unless== they are watered. Even with water, frost may kill them.

- id: c_signal_008
  front: Since
  back: >-
    Often means *because* and introduces a premise, but it can simply mark time. Try swapping in
    *because* before you treat it as a reason.
  example: >-
    ==Since== nobody else had a key, the caretaker must have unlocked the door.

- id: c_signal_009
  front: But
  back: >-
    Sets two ideas against each other and puts the weight on the second. Swap their order and the
    writer’s leaning changes, though the facts do not.
  example: >-
    The treatment is costly, ==but== it works.

- id: c_signal_010
  front: Despite
  back: >-
    Names an obstacle that failed to prevent the result. In a blank, choose the outcome that the
    obstacle would lead you *not* to expect.
  example: >-
    ==Despite== a week of heavy rain, the reservoir remained nearly empty.

- id: c_signal_011
  front: Nevertheless
  back: >-
    Accepts the previous point as true and says that the next holds anyway. The earlier point is not
    refuted; it just fails to decide the matter.
  example: >-
    The sample was small. ==Nevertheless==, the result deserves a closer look.

- id: c_signal_012
  front: Moreover
  back: >-
    Adds a further point on the same side. It introduces another reason, so do not choose it when
    the second sentence is a result of the first.
  example: >-
    The coastal route is shorter. ==Moreover==, it has no tolls.

- id: c_signal_013
  front: Thus
  back: >-
    Introduces a conclusion, or means *in this way*. In either use it points backwards, so the
    grounds or the method must already have been given.
  example: >-
    Each crate holds twelve bottles; ==thus== ten crates will hold all 120.

- id: c_signal_014
  front: Consequently
  back: >-
    Introduces an effect of what was just described. Check the direction: the cause comes before
    this word and the result after it.
  example: >-
    The ferry broke down. ==Consequently==, the island received no post for three days.

- id: c_signal_015
  front: Yet
  back: >-
    As a connector, introduces something surprising in view of what came before. In a paradox
    question it often stands between the two facts you must reconcile.
  example: >-
    The library has more members than ever, ==yet== it lends fewer books.

- id: c_signal_016
  front: Whereas
  back: >-
    Sets two things side by side to show a difference. Both clauses are asserted and neither causes
    the other. Expect a contrast on the same feature.
  example: >-
    Kharif crops are sown with the monsoon, ==whereas== rabi crops are sown after it.

- id: c_signal_017
  front: On the contrary
  back: >-
    Rejects an idea, usually one just denied, and asserts its opposite. It cannot simply link two
    different things that are both true; that needs *by contrast*.
  example: >-
    The delay did not hurt sales. ==On the contrary==, it made buyers keener.

- id: c_signal_018
  front: On the other hand
  back: >-
    Brings in a competing consideration while leaving the first standing. The writer is weighing two
    sides, and the verdict may still be to come.
  example: >-
    Renting keeps you free to move. ==On the other hand==, it leaves you owning nothing.

- id: c_signal_019
  front: Admittedly
  back: >-
    Concedes a point that counts against the writer’s case. Expect a *but* soon afterwards, and do
    not mistake the concession for the conclusion.
  example: >-
    ==Admittedly==, the heater is expensive to install, but it pays for itself in four years.

- id: c_signal_020
  front: For example
  back: >-
    Introduces one instance of a general claim. When asked why the instance is mentioned, look at
    the claim just before it.
  example: >-
    Some animals use tools. Sea otters, ==for example==, crack shellfish with stones.

- id: c_signal_021
  front: After all
  back: >-
    Introduces a reason for the claim just made. It sounds like a summing-up, but in this use the
    conclusion comes *before* it.
  example: >-
    We should give Farida the project. ==After all==, she found the client.

- id: c_signal_022
  front: It follows that
  back: >-
    Claims that the next statement is a logical result of the earlier ones. It identifies a
    conclusion but does not guarantee that the reasoning is sound.
  example: >-
    Every member has paid, and Tenzin is a member. ==It follows that== Tenzin has paid.

- id: c_signal_023
  front: Hence
  back: >-
    Means *for this reason*. It can lead to a bare noun phrase as well as a clause; either way, the
    explanation has just been given.
  example: >-
    The insect looks exactly like a twig, ==hence== its name.

- id: c_signal_024
  front: If and only if
  back: >-
    Makes a condition both necessary and sufficient. The two statements are true together or false
    together, so you may reason in either direction.
  example: >-
    A whole number is divisible by ten ==if and only if== its last digit is zero.

- id: c_signal_025
  front: Provided that
  back: >-
    Sets the condition on which something is promised. In logic questions read it as *if*: meeting
    it is enough. Everyday use often hints that it is required too.
  example: >-
    The shop will refund your money, ==provided that== the seal is unbroken.

- id: c_signal_026
  front: Even if
  back: >-
    Says that the result holds whether or not a condition is met. Unlike *even though*, it does not
    assert that the condition is true.
  example: >-
    ==Even if== we win tomorrow, we cannot reach the final.

- id: c_signal_027
  front: While
  back: >-
    Can mean *during the time that*, *whereas* or *although*. At the start of an argument it often
    concedes a point, and the writer’s view arrives after the comma.
  example: >-
    ==While== the plan has its attractions, it would cost far more than we can raise.

- id: c_signal_028
  front: Instead
  back: >-
    Introduces what takes the place of something rejected or not done. Look back for a negative or
    an abandoned plan; the two do not both happen.
  example: >-
    The company did not raise its prices. ==Instead==, it made the packets smaller.

- id: c_signal_029
  front: In fact
  back: >-
    Either strengthens the last statement or corrects a false impression. Check which: it can carry
    on in the same direction or turn against it.
  example: >-
    The road looks level. ==In fact==, it climbs the whole way.

- id: c_signal_030
  front: Indeed
  back: >-
    Confirms the previous point and usually pushes it further. A blank after it tends to need a
    stronger word in the same direction.
  example: >-
    Her advice was useful; ==indeed==, it was indispensable.

- id: c_signal_031
  front: Similarly
  back: >-
    Introduces a second case that resembles the first in the relevant way. Expect a new subject with
    the same pattern, rather than more about the old one.
  example: >-
    Muscles weaken without exercise. ==Similarly==, a language fades when it is not spoken.

- id: c_signal_032
  front: By contrast
  back: >-
    Moves to a different subject that has an opposing quality. The first statement remains true.
    Identify the feature being compared, then reverse it.
  example: >-
    Mawsynram is drenched every year. Jaisalmer, ==by contrast==, gets very little rain.

- id: c_signal_033
  front: In other words
  back: >-
    Restates the last point, usually more plainly. It adds no new evidence, so use the easier
    version to decode the harder one.
  example: >-
    The firm’s liabilities exceed its assets. ==In other words==, it owes more than it owns.

- id: c_signal_034
  front: Not only … but also
  back: >-
    Asserts two points in the same direction, the second often more striking. The *not* denies
    nothing, and the *but* signals no contrast.
  example: >-
    Mangroves ==not only shelter fish but also== protect the coast from storms.

- id: c_signal_035
  front: Given that
  back: >-
    Introduces a premise that the writer treats as settled. Unlike *if*, it commits the writer to
    the truth of that clause. The conclusion is in the other.
  example: >-
    ==Given that== half the staff are on leave, the audit should be postponed.

- id: c_signal_036
  front: So
  back: >-
    Introduces a result or conclusion. To find which of two claims is the conclusion, put *so*
    between them in each order and see which makes sense.
  example: >-
    The bonnet is still warm, ==so== the car cannot have been parked for long.

- id: c_signal_037
  front: Otherwise
  back: >-
    Means *if not*: it gives what follows when the previous condition fails. That makes the
    condition necessary for avoiding the result.
  example: >-
    Renew the licence by Friday; ==otherwise==, it will lapse.

- id: c_signal_038
  front: Rather than
  back: >-
    Marks the option that is rejected. What follows it is the thing not chosen or not true, so
    paired blanks around it need contrasting words.
  example: >-
    The new manual confuses readers ==rather than== guiding them.

- id: c_signal_039
  front: Far from
  back: >-
    Denies the description that follows and usually prepares for its opposite. The two halves of the
    sentence should point in opposing directions.
  example: >-
    ==Far from== settling the dispute, the ruling inflamed it.

- id: c_signal_040
  front: It is often said that
  back: >-
    Reports a common view without adopting it. Writers frequently set it up in order to challenge
    it, so wait for the turn before deciding what they believe.
  example: >-
    ==It is often said that== talent decides a musician’s career. The diaries of these pianists
    suggest otherwise.

- id: c_signal_041
  front: Of course
  back: >-
    Marks something as obvious. In an argument it often grants an expected objection just before the
    writer returns to the main line.
  example: >-
    ==Of course==, no forecast is perfect. But a rough warning is better than none.

- id: c_signal_042
  front: Even so
  back: >-
    Means *despite that*, pointing back to a complete statement. It looks like the *so* of a result,
    but introduces what you would not have expected.
  example: >-
    Fares were halved. ==Even so==, the trams ran nearly empty.

- id: c_signal_043
  front: Albeit
  back: >-
    Means *although it is*, and attaches a brief reservation. The main claim survives, a little
    reduced; the words after it pull the other way.
  example: >-
    The patient is recovering, ==albeit== slowly.

- id: c_signal_044
  front: Notwithstanding
  back: >-
    Means *in spite of*, and may come before or after its noun. In a rule, whatever it names is
    overridden by the rest of the sentence.
  example: >-
    ==Notwithstanding== the ban on animals, guide dogs may enter the building.

- id: c_signal_045
  front: So that
  back: >-
    Usually introduces a purpose. It tells you what someone intended, which is no proof that the aim
    was achieved.
  example: >-
    The clinic extended its hours ==so that== factory workers could attend.

- id: c_signal_046
  front: Owing to
  back: >-
    Introduces a cause in the form of a noun phrase. The effect is in the main clause, even when
    that is written first.
  example: >-
    Six flights were diverted ==owing to== dense fog.

- id: c_signal_047
  front: Accordingly
  back: >-
    Introduces an action that fits what was just said. It suits a deliberate response better than a
    purely physical effect.
  example: >-
    Inspectors found cracks in two pillars. ==Accordingly==, they closed the flyover.

- id: c_signal_048
  front: Conversely
  back: >-
    Looks at the same relationship from the other end. The reversed statement is a fresh claim: it
    does not follow automatically from the first.
  example: >-
    A fine player may make a poor coach. ==Conversely==, a fine coach may have been a poor player.

- id: c_signal_049
  front: That said
  back: >-
    Pauses to limit what the writer has just argued, without withdrawing it. A good summary keeps
    both the main claim and this reservation.
  example: >-
    The course is excellent value. ==That said==, beginners may find the pace hard.

- id: c_signal_050
  front: Unlike
  back: >-
    Says that one thing lacks a feature the other has. It gives you two facts in one sentence, and
    questions often test the less prominent one.
  example: >-
    ==Unlike== most mammals, the platypus lays eggs.

- id: c_signal_051
  front: The former, the latter
  back: >-
    Point back to the first and the second of two things just named. In a jumble, find the sentence
    that names the pair and place it earlier.
  example: >-
    We tested cotton and jute. ==The former was softer, the latter== stronger.

- id: c_signal_052
  front: Such
  back: >-
    Before a noun, often means *of the kind just described*. Find the earlier description: it fixes
    both the sentence order and the scope of the claim.
  example: >-
    Some loans charge interest daily. ==Such== loans can quickly become unmanageable.

- id: c_signal_053
  front: In turn
  back: >-
    Marks the next link in a chain, where an effect becomes a cause. The previous link must come
    first, which helps to fix a jumble’s order.
  example: >-
    Fertiliser feeds algae, whose decay ==in turn== robs the pond of oxygen.

- id: c_signal_054
  front: Thereby
  back: >-
    Means *by doing that*. The action just named is the means, and what follows is its result. It
    asserts a causal link, beyond mere sequence.
  example: >-
    The mill began reusing its rinse water, ==thereby== cutting its bill by a third.

- id: c_signal_055
  front: Subsequently
  back: >-
    Means *afterwards*. It gives the order of events and nothing more; *consequently* would add that
    the first caused the second.
  example: >-
    The shop changed its name and ==subsequently== moved to Indore.

- id: c_signal_056
  front: Meanwhile
  back: >-
    Shifts to something else happening at the same time. It may hint at a contrast, but does not say
    that either event caused the other.
  example: >-
    The designers argued over the logo. ==Meanwhile==, a rival launched its product.

- id: c_signal_057
  front: Besides
  back: >-
    Adds a separate reason, often one that would be enough alone. Knocking down the first reason
    therefore leaves the argument with support.
  example: >-
    It is too late to start the trek. ==Besides==, we have no permit.

- id: c_signal_058
  front: In particular
  back: >-
    Narrows from a general claim to the case where it applies most strongly. Singling out that case
    does not exclude the others.
  example: >-
    The heat damaged the vegetables, the tomatoes ==in particular==.

- id: c_signal_059
  front: Namely
  back: >-
    Identifies exactly what was just referred to. What follows is the full answer, whereas *for
    example* offers only a sample.
  example: >-
    Two of the Sun’s planets have no moons, ==namely== Mercury and Venus.

- id: c_signal_060
  front: In short
  back: >-
    Compresses earlier points into one statement. It tends to close a passage or a stage of one, and
    should bring in no new evidence.
  example: >-
    The roof leaks, the wiring is unsafe and the walls are damp. ==In short==, the house is unfit to
    let.

- id: c_signal_061
  front: Let alone
  back: >-
    Follows a negative and names something even less achievable. The smaller step comes first; if
    that is ruled out, so is the bigger one.
  example: >-
    After the fall he could not stand, ==let alone== run.

- id: c_signal_062
  front: Regardless of
  back: >-
    Says that a factor makes no difference to the outcome. Any option that makes the outcome depend
    on that factor contradicts the text.
  example: >-
    Every entrant pays the same fee, ==regardless of== age.

- id: c_signal_063
  front: At first glance
  back: >-
    Introduces an impression that the writer is likely to correct. Expect a closer look to follow,
    and take the writer’s view from that.
  example: >-
    ==At first glance== the two signatures match, but a lens reveals hesitant strokes in the second.

- id: c_signal_064
  front: In any case
  back: >-
    Sets aside the point under discussion because the conclusion holds either way. The reason that
    follows is the one the writer relies on.
  example: >-
    The hall may be too small. ==In any case==, it is already booked.

- id: c_signal_065
  front: Lest
  back: >-
    Means *for fear that*, and names the outcome to be avoided. It is already negative, so adding
    *not* reverses the sense.
  example: >-
    She copied the files twice, ==lest== one disk should fail.

- id: c_signal_066
  front: Insofar as
  back: >-
    Means *to the extent that*. It accepts a claim only in a stated respect, so an option that drops
    the limit overstates it.
  example: >-
    The campaign succeeded ==insofar as== people remembered the slogan; sales did not move.
